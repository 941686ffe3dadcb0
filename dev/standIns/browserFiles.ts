import { CHROMIUM_PAGE } from '../../src/documents/paper';
import type { PdfRenderer } from '../../src/services/pdfRenderer';
import type { Sharer } from '../../src/services/sharer';

// A file's "path" here is a blob URL, which lasts until the page is closed.
const fileNames = new Map<string, string>();

export const browserPdfRenderer: PdfRenderer = {
  pageSetup: CHROMIUM_PAGE,
  async render(html) {
    const response = await fetch('/print', { method: 'PUT', body: html });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return URL.createObjectURL(await response.blob());
  },
};

async function forgetFiles(): Promise<void> {
  fileNames.forEach((_name, url) => URL.revokeObjectURL(url));
  fileNames.clear();
}

export const browserSharer: Sharer = {
  publicFolderName: () => null,
  async stage(url, fileName) {
    fileNames.set(url, fileName);
    return url;
  },
  // A page has no documents folder: the download is the only copy.
  keepCopy: () => Promise.resolve(),
  async openSheet(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileNames.get(url) ?? '';
    link.click();
  },
  remove: async url => URL.revokeObjectURL(url),
  removeWorkingFiles: forgetFiles,
  removeSavedPdfs: () => Promise.resolve(),
};
