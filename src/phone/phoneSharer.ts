import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharer, SheetPurpose } from '../services/sharer';
import { remove, removeWorkingFiles, stage } from './phoneFiles';
import { keepCopy, publicFolderName, removeSavedFiles } from './savedFiles';

// Android has no save-only sheet, so its title says which app to pick.
const TITLES: Record<SheetPurpose, string> = {
  share: 'Share PDF',
  save: 'Pick a files app to save the PDF',
};

// A sheet that cannot open says so at once.
const ANDROID_OPENING_MS = 500;

function urlOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** iOS rejects a cancelled "Save to Files" in spite of `failOnCancel`. */
function isCancel(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === 'CANCELLED'
  );
}

async function openSheet(
  stagedPath: string,
  purpose: SheetPurpose,
): Promise<void> {
  try {
    await Share.open({
      url: urlOf(stagedPath),
      type: 'application/pdf',
      title: TITLES[purpose],
      saveToFiles: purpose === 'save',
      failOnCancel: false,
    });
  } catch (error) {
    if (!isCancel(error)) {
      throw error;
    }
  }
}

async function openBackupSheet(stagedPath: string): Promise<boolean> {
  const sheet = Share.open({
    url: urlOf(stagedPath),
    type: 'application/octet-stream',
    title: 'Send a backup',
    failOnCancel: false,
  });
  if (Platform.OS === 'ios') {
    return (await sheet).success;
  }
  // Android can report a cancel for a file that was sent, or never answer.
  await Promise.race([
    sheet,
    new Promise<void>(resolve => setTimeout(resolve, ANDROID_OPENING_MS)),
  ]);
  return true;
}

export const phoneSharer: Sharer = {
  publicFolderName,
  stage,
  keepCopy,
  openSheet,
  openBackupSheet,
  remove,
  removeWorkingFiles,
  removeSavedFiles,
};
