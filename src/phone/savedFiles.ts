import {
  DocumentDirectoryPath,
  exists,
  ExternalStorageDirectoryPath,
  mkdir,
  readDir,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { HEADER_BYTES, problemOfStart } from '../state/backup/backupFormat';
import { copyWhole, isPdf, readBytes, remove } from './phoneFiles';

/**
 * No other app can open Android's private folder, but from Android 11 an app
 * may make its own files in Documents. On iOS, Files shows the app's folder.
 */
export function publicFolderName(): string | null {
  return Platform.OS === 'android' && Platform.Version >= 30
    ? 'Documents/Dueleaf'
    : null;
}

function savingFolder(): string {
  const name = publicFolderName();
  return name
    ? `${ExternalStorageDirectoryPath}/${name}`
    : DocumentDirectoryPath;
}

/** An earlier copy of the same name stays, and the new one gets "(2)". */
export async function keepCopy(
  stagedPath: string,
  fileName: string,
): Promise<void> {
  await mkdir(savingFolder());
  const stem = `${savingFolder()}/${fileName.replace(/\.pdf$/, '')}`;
  let path = `${stem}.pdf`;
  for (let copy = 2; await exists(path); copy++) {
    path = `${stem} (${copy}).pdf`;
  }
  try {
    await copyWhole(stagedPath, path);
  } catch {
    // Android can hide a file of an earlier install, and still refuse its name.
    await copyWhole(stagedPath, `${stem} (${uuid().slice(0, 4)}).pdf`);
  }
}

/** People can save a backup into the app's folder from the share sheet, under any name. */
async function isBackup(path: string): Promise<boolean> {
  return problemOfStart(await readBytes(path, 0, HEADER_BYTES)) === null;
}

/** Looks in subfolders too, since people can make their own. */
async function removeOursUnder(folder: string): Promise<void> {
  for (const item of await readDir(folder)) {
    if (item.isDirectory()) {
      await removeOursUnder(item.path);
    } else if (isPdf(item) || (await isBackup(item.path))) {
      await remove(item.path);
    }
  }
}

/** Android lists only the files of this install, so an earlier one's remain. */
export async function removeSavedFiles(): Promise<void> {
  for (const folder of new Set([DocumentDirectoryPath, savingFolder()])) {
    if (await exists(folder)) {
      await removeOursUnder(folder);
    }
  }
}
