import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

// Android can share only from the cache.
const STAGING_FOLDER = `${CachesDirectoryPath}/outgoing`;

export async function stage(
  renderedPath: string,
  fileName: string,
): Promise<string> {
  // A folder each, so that a file never replaces one that another app is still sending.
  const folder = `${STAGING_FOLDER}/${uuid()}`;
  const stagedPath = `${folder}/${fileName}`;
  await mkdir(folder);
  await moveFile(renderedPath, stagedPath);
  return stagedPath;
}

/** An earlier copy of the same name stays, and the new one gets "(2)". */
export async function keepCopy(
  stagedPath: string,
  fileName: string,
): Promise<void> {
  const stem = `${DocumentDirectoryPath}/${fileName.replace(/\.pdf$/, '')}`;
  let path = `${stem}.pdf`;
  for (let copy = 2; await exists(path); copy++) {
    path = `${stem} (${copy}).pdf`;
  }
  await copyFile(stagedPath, path);
}

export async function remove(path: string): Promise<void> {
  if (!(await exists(path))) {
    return;
  }
  await unlink(path);
  // On Android, unlink resolves even when it could not delete.
  if (await exists(path)) {
    throw new Error('A file could not be removed');
  }
}

function isPdf({ name }: { name: string }): boolean {
  return name.toLowerCase().endsWith('.pdf');
}

async function removeWorkingFiles(): Promise<void> {
  await remove(STAGING_FOLDER);
  const temporaryFiles = await readDir(TemporaryDirectoryPath);
  for (const leftover of temporaryFiles.filter(isPdf)) {
    await remove(leftover.path);
  }
}

/** Looks in subfolders too: the Files app on iOS lets people make their own. */
async function removeKeptCopies(folder: string): Promise<void> {
  for (const item of await readDir(folder)) {
    if (item.isDirectory()) {
      await removeKeptCopies(item.path);
    } else if (isPdf(item)) {
      await remove(item.path);
    }
  }
}

export async function prepareFolders(): Promise<void> {
  // Android's backups are turned off in its manifest.
  if (Platform.OS === 'ios') {
    const noBackup = { NSURLIsExcludedFromBackupKey: true };
    await mkdir(`${LibraryDirectoryPath}/Application Support`, noBackup);
    await mkdir(DocumentDirectoryPath, noBackup);
  }
  await removeWorkingFiles();
}

export async function removeAllPdfs(): Promise<void> {
  await removeWorkingFiles();
  await removeKeptCopies(DocumentDirectoryPath);
}
