import { v4 as uuid } from 'uuid';
import { CHROMIUM_PAGE } from '../../src/documents/paper';
import type { PdfRenderer } from '../../src/services/pdfRenderer';
import type { Sharer } from '../../src/services/sharer';

/** The app's working files by their paths, each in its parts. They last until the page is closed. */
export const workingFiles = new Map<string, BlobPart[]>();

export function addWorkingFile(file: Blob): string {
  const path = uuid();
  workingFiles.set(path, [file]);
  return path;
}

export function workingFile(path: string): Blob {
  const parts = workingFiles.get(path);
  if (!parts) {
    throw new Error(`There is no file at ${path}`);
  }
  return new Blob(parts);
}

export const browserPdfRenderer: PdfRenderer = {
  pageSetup: CHROMIUM_PAGE,
  async render(html) {
    const response = await fetch('/print', { method: 'PUT', body: html });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return addWorkingFile(await response.blob());
  },
};

async function download(stagedPath: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(workingFile(stagedPath));
  link.download = stagedPath.split('/')[1];
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserSharer: Sharer = {
  publicFolderName: () => null,
  async stage(path, fileName) {
    const stagedPath = `${path}/${fileName}`;
    workingFiles.set(stagedPath, [workingFile(path)]);
    workingFiles.delete(path);
    return stagedPath;
  },
  // A page has no documents folder: the download is the only copy.
  keepCopy: () => Promise.resolve(),
  openSheet: download,
  openBackupSheet: path => download(path).then(() => true),
  async remove(path) {
    workingFiles.delete(path);
  },
  removeWorkingFiles: async () => workingFiles.clear(),
  removeSavedFiles: () => Promise.resolve(),
};
