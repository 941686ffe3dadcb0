/** A4, in points. */
export const PAPER = { widthPt: 595, heightPt: 842, marginPt: 36 };

/**
 * The room inside the margins that every system has, in CSS pixels. Android
 * prints a pixel at 0.75 pt and has 697 × 1026; iOS at 0.8 pt, with 653 × 962.
 */
export const PAGE_WIDTH = 650;
export const PAGE_HEIGHT = 940;

/** How one renderer prints a page. */
export interface PageSetup {
  /** Whether the margin comes from the document's CSS, or else from the renderer. */
  hasMarginInCss: boolean;
}

/** Android prints with Chromium. */
export const CHROMIUM_PAGE: PageSetup = { hasMarginInCss: true };
/** Only newer versions of iOS read a margin from CSS, so none is given one there. */
export const WEBKIT_PAGE: PageSetup = { hasMarginInCss: false };
