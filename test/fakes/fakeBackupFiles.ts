import { createNextCall } from './nextCall';

export const SAFETY_COPY = '/private/safety-copy';
const PICKED = 'picked://file';

export function createFakeBackupFiles(files) {
  let filesMade = 0;

  function textAt(path) {
    const text = path === PICKED ? backupFiles.picked : files.get(path);
    if (typeof text !== 'string') {
      throw new Error(`ENOENT: ${path}`);
    }
    return text;
  }

  const backupFiles = {
    /** The text of the file that the user picks, or null for a cancel. */
    picked: null,
    nextAppend: createNextCall(),
    async newPath(kind) {
      filesMade += 1;
      return `/${kind === 'backup' ? 'cache' : 'private'}/unfinished-${filesMade}`;
    },
    async append(path, text) {
      files.set(path, (files.get(path) ?? '') + text);
      await backupFiles.nextAppend.happen();
    },
    read: async (path, position, length) =>
      textAt(path).slice(position, position + length),
    sizeOf: async path => textAt(path).length,
    pick: async () => (backupFiles.picked === null ? null : PICKED),
    async copyIn(address) {
      const path = await backupFiles.newPath('backup');
      await backupFiles.append(path, textAt(address));
      return path;
    },
    async keepAsSafetyCopy(path) {
      files.set(SAFETY_COPY, textAt(path));
      files.delete(path);
    },
    findSafetyCopy: async () => (files.has(SAFETY_COPY) ? SAFETY_COPY : null),
    async removeSafetyCopy() {
      files.delete(SAFETY_COPY);
    },
  };
  return backupFiles;
}
