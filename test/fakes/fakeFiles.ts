import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createNextCall } from './nextCall';

const RENDERED_PATH = '/tmp/rendered.pdf';

/** A PdfRenderer, a Sharer and BackupFiles over one Map from a file's path to its text. */
export function createFakeFiles() {
  const files = new Map();
  const removeEvery = pattern =>
    [...files.keys()]
      .filter(path => pattern.test(path))
      .forEach(path => files.delete(path));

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
    publicFolderName: () => null,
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
    async openBackupSheet(path) {
      await sharer.openSheet(path, 'backup');
      return true;
    },
    async remove(path) {
      files.delete(path);
    },
    async removeWorkingFiles() {
      await sharer.nextFileWork.happen();
      removeEvery(/^\/(tmp|cache)\//);
    },
    async removeSavedFiles() {
      await sharer.nextFileWork.happen();
      removeEvery(/^\/documents\//);
    },
  };

  return {
    files,
    pdfRenderer,
    sharer,
    backupFiles: createFakeBackupFiles(files),
  };
}
