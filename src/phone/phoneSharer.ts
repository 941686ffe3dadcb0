import Share from 'react-native-share';
import type { Sharer, SheetPurpose } from '../services/sharer';
import { remove, removeWorkingFiles, stage } from './phoneFiles';
import { keepCopy, publicFolderName, removeSavedPdfs } from './savedPdfs';

// Android has no save-only sheet, so its title says which app to pick.
const TITLES: Record<SheetPurpose, string> = {
  share: 'Share PDF',
  save: 'Pick a files app to save the PDF',
};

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
      url: `file://${stagedPath.split('/').map(encodeURIComponent).join('/')}`,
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

export const phoneSharer: Sharer = {
  publicFolderName,
  stage,
  keepCopy,
  openSheet,
  remove,
  removeWorkingFiles,
  removeSavedPdfs,
};
