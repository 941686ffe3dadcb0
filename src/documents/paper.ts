/** A4, in points. */
export const PAPER = { widthPt: 595, heightPt: 842, marginPt: 36 };

/** How one renderer prints a page. */
export interface PageSetup {
  /** The room inside the margins, in CSS pixels, less a little for rounding. */
  width: number;
  height: number;
  /** Whether the margin comes from the document's CSS, or else from the renderer. */
  hasMarginInCss: boolean;
}

/** Android prints with Chromium, at 0.75 pt a pixel, which gives 697 × 1026. */
export const CHROMIUM_PAGE: PageSetup = {
  width: 694,
  height: 1020,
  hasMarginInCss: true,
};

/** iOS prints with WebKit, at 0.8 pt a pixel, which gives 653 × 962. */
export const WEBKIT_PAGE: PageSetup = {
  width: 650,
  height: 954,
  // Only newer versions of iOS read a margin from CSS, so none is given one.
  hasMarginInCss: false,
};
