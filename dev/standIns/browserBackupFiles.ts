import { createStore, del, get, set } from 'idb-keyval';
import type { BackupFiles } from '../../src/services/backupFiles';
import { addWorkingFile, workingFile, workingFiles } from './browserFiles';

const SAFETY_COPY = 'safety-copy';

function pick(): Promise<string | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? addWorkingFile(file) : null);
    };
    input.click();
  });
}

/** Through base64, as on a phone. */
function bytesOf(blob: Blob): Promise<string> {
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.onload = () =>
      resolve(atob(String(reader.result).split(',')[1] ?? ''));
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

/** The safety copy has a database of its own, so it outlives the book's. */
export function createBrowserBackupFiles(database: string): BackupFiles {
  const store = createStore(database, 'keyval');

  async function fileAt(path: string): Promise<Blob> {
    const copy =
      path === SAFETY_COPY ? await get<Blob>(path, store) : undefined;
    return copy ?? workingFile(path);
  }

  return {
    newPath: async () => addWorkingFile(new Blob()),
    async append(path, text) {
      // Like a call to a phone's disk, this lets other work run.
      const bytes = await new Blob([text]).arrayBuffer();
      workingFiles.get(path)?.push(bytes);
    },
    read: async (path, position, length) =>
      bytesOf((await fileAt(path)).slice(position, position + length)),
    sizeOf: async path => (await fileAt(path)).size,
    pick,
    copyIn: async address => address,
    async keepAsSafetyCopy(path) {
      await set(SAFETY_COPY, workingFile(path), store);
      workingFiles.delete(path);
    },
    findSafetyCopy: async () =>
      (await get(SAFETY_COPY, store)) ? SAFETY_COPY : null,
    removeSafetyCopy: () => del(SAFETY_COPY, store),
  };
}
