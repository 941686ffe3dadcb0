import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { v4 as uuid } from 'uuid';
import { CHROMIUM_PAGE, PAPER, WEBKIT_PAGE } from '../documents/paper';
import type { PdfRenderer } from '../services/pdfRenderer';

// Android gives up by itself after 30 s, but iOS can hang for good.
const TIMEOUT_MS = 45_000;

function render(html: string): Promise<string> {
  const job = generatePDF({
    html,
    fileName: uuid(),
    width: PAPER.widthPt,
    height: PAPER.heightPt,
    // Only iOS reads these two. Android takes both from the page's CSS.
    padding: PAPER.marginPt,
    bgColor: '#FFFFFF',
  });

  return new Promise((resolve, reject) => {
    let isAbandoned = false;
    const timer = setTimeout(() => {
      isAbandoned = true;
      reject(new Error('Making the PDF took too long'));
    }, TIMEOUT_MS);

    // A file that turns up late is removed, as all data may be deleted by then.
    job
      .then(({ filePath }) =>
        isAbandoned ? unlink(filePath) : resolve(filePath),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

export const phonePdfRenderer: PdfRenderer = {
  pageSetup: Platform.OS === 'ios' ? WEBKIT_PAGE : CHROMIUM_PAGE,
  render,
};
