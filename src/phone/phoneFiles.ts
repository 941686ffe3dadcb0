import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  read,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

// Android can share only from the cache.
export const STAGING_FOLDER = `${CachesDirectoryPath}/outgoing`;
export const NOT_IN_ICLOUD = { NSURLIsExcludedFromBackupKey: true };

export async function stage(
  finishedPath: string,
  fileName: string,
): Promise<string> {
  // A folder each, so that a file never replaces one that another app is still sending.
  const folder = `${STAGING_FOLDER}/${uuid()}`;
  const stagedPath = `${folder}/${fileName}`;
  await mkdir(folder);
  await moveFile(finishedPath, stagedPath);
  return stagedPath;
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

/** On a full disk, Android would leave half a file. */
export async function copyWhole(from: string, to: string): Promise<void> {
  try {
    await copyFile(from, to);
  } catch (error) {
    await remove(to);
    throw error;
  }
}

/** The library converts any other encoding in JavaScript, which is far slower than Hermes's `atob`. */
export async function readBytes(
  path: string,
  position: number,
  length: number,
): Promise<string> {
  return atob(await read(path, length, position, 'base64'));
}

export function isPdf({ name }: { name: string }): boolean {
  return name.toLowerCase().endsWith('.pdf');
}

export async function removeWorkingFiles(): Promise<void> {
  await remove(STAGING_FOLDER);
  const temporaryFiles = await readDir(TemporaryDirectoryPath);
  for (const leftover of temporaryFiles.filter(isPdf)) {
    await remove(leftover.path);
  }
}

export async function keepOutOfCloudBackups(): Promise<void> {
  // Android's backups are turned off in its manifest.
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support`, NOT_IN_ICLOUD);
    await mkdir(DocumentDirectoryPath, NOT_IN_ICLOUD);
  }
}
