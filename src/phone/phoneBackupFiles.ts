import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  pickFile,
  readDir,
  stat,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { BackupFiles } from '../services/backupFiles';
import {
  copyWhole,
  NOT_IN_ICLOUD,
  readBytes,
  remove,
  STAGING_FOLDER,
} from './phoneFiles';

/** On iOS the documents folder shows in Files, so the copy lies beside the database. */
function copyFolder(): string {
  const parent =
    Platform.OS === 'ios'
      ? `${LibraryDirectoryPath}/Application Support`
      : DocumentDirectoryPath;
  return `${parent}/safety-copy`;
}

/** Finished copies are numbered, since iOS cannot move a file onto another. Newest first. */
async function copyNumbers(): Promise<number[]> {
  const items = (await exists(copyFolder())) ? await readDir(copyFolder()) : [];
  return items
    .map(({ name }) => Number(name))
    .filter(Number.isInteger)
    .sort((a, b) => b - a);
}

async function newWorkingPath(): Promise<string> {
  await mkdir(STAGING_FOLDER);
  return `${STAGING_FOLDER}/${uuid()}`;
}

async function newCopyPath(): Promise<string> {
  const path = `${copyFolder()}/unfinished`;
  await mkdir(copyFolder(), NOT_IN_ICLOUD);
  await remove(path);
  return path;
}

export const phoneBackupFiles: BackupFiles = {
  newPath: kind => (kind === 'backup' ? newWorkingPath() : newCopyPath()),
  append: (path, text) => appendFile(path, btoa(text), 'base64'),
  read: readBytes,
  sizeOf: async path => (await stat(path)).size,

  async pick() {
    // Messengers and drives change a file's type.
    const [address] = await pickFile({ mimeTypes: ['*/*'] });
    return address ?? null;
  },

  async copyIn(address) {
    const path = await newWorkingPath();
    await copyWhole(address, path);
    return path;
  },

  async keepAsSafetyCopy(path) {
    const older = await copyNumbers();
    await moveFile(path, `${copyFolder()}/${(older[0] ?? 0) + 1}`);
    for (const number of older) {
      await remove(`${copyFolder()}/${number}`);
    }
  },

  async findSafetyCopy() {
    const [newest] = await copyNumbers();
    return newest ? `${copyFolder()}/${newest}` : null;
  },

  removeSafetyCopy: () => remove(copyFolder()),
};
