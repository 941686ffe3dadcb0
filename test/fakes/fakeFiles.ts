import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { createNextCall } from './nextCall';

const RENDERED_PATH = '/tmp/rendered.pdf';

/** A PdfRenderer and a Sharer over one Map from a file's path to its HTML. */
export function createFakeFiles() {
  const files = new Map();

  const pdfRenderer = {
    pageSetup: CHROMIUM_PAGE,
    nextRender: createNextCall(),
    rendered: [],
    async render(html) {
      pdfRenderer.rendered.push(html);
      await pdfRenderer.nextRender.happen();
      files.set(RENDERED_PATH, html);
      return RENDERED_PATH;
    },
  };

  const sharer = {
    nextFileWork: createNextCall(),
    nextSheet: createNextCall(),
    sheets: [],
    async stage(renderedPath, fileName) {
      await sharer.nextFileWork.happen();
      files.set(`/cache/${fileName}`, files.get(renderedPath));
      files.delete(renderedPath);
      return `/cache/${fileName}`;
    },
    async keepCopy(stagedPath, fileName) {
      files.set(`/documents/${fileName}`, files.get(stagedPath));
    },
    async openSheet(path, purpose) {
      sharer.sheets.push({ path, purpose });
      await sharer.nextSheet.happen();
    },
    async remove(path) {
      files.delete(path);
    },
    async prepareFolders() {
      await sharer.nextFileWork.happen();
      [...files.keys()]
        .filter(path => !path.startsWith('/documents/'))
        .forEach(path => files.delete(path));
    },
    async removeAllPdfs() {
      await sharer.nextFileWork.happen();
      files.clear();
    },
  };

  return { files, pdfRenderer, sharer };
}
