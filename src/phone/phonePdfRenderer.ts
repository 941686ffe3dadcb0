import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { v4 as uuid } from 'uuid';
import { CHROMIUM_PAGE, PAPER, WEBKIT_PAGE } from '../documents/paper';
import type { PdfRenderer } from '../services/pdfRenderer';
import { lightPalette } from '../theme/palette';

export const phonePdfRenderer: PdfRenderer = {
  pageSetup: Platform.OS === 'ios' ? WEBKIT_PAGE : CHROMIUM_PAGE,
  async render(html) {
    const { filePath } = await generatePDF({
      html,
      fileName: uuid(),
      width: PAPER.widthPt,
      height: PAPER.heightPt,
      // Only iOS reads these two. Android takes both from the page's CSS.
      padding: PAPER.marginPt,
      bgColor: lightPalette.card,
    });
    return filePath;
  },
};
