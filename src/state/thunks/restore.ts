import { checkBackup, type CheckedBackup } from '../backup/checkBackup';
import type { OnProgress } from '../backup/progress';
import { checkStart, openBackup } from '../backup/readBackup';
import { selectEntryCount, selectVendorCount } from '../selectors/book';
import { book } from '../slices/book';
import { changeAsked } from '../slices/undo';
import { bookProblemOf } from '../storage/format';
import type { RootState, Thunk } from '../store';
import { openBook } from './launch';

/** What a restore would replace. */
export type StoredNow =
  | 'noVendors'
  | 'unreadableBook'
  | 'healthyBook'
  | 'readableAgain'
  | 'newerBook';

export function mayReplace(stored: StoredNow): boolean {
  return stored === 'noVendors' || stored === 'unreadableBook';
}

/** Asks storage itself, since a book that failed to open may be readable by now. */
function readStoredNow(): Thunk<StoredNow> {
  return async (dispatch, getState, { bookStorage }) => {
    try {
      const { ledgers } = await bookStorage.read();
      if (Object.keys(ledgers).length === 0) {
        // If memory still has vendors, no change may build on them.
        dispatch(book.actions.doubted());
        return 'noVendors';
      }
      return getState().book.status === 'open'
        ? 'healthyBook'
        : 'readableAgain';
    } catch (error) {
      return bookProblemOf(error) === 'newerVersion'
        ? 'newerBook'
        : 'unreadableBook';
    }
  };
}

export function findStoredNow(): Thunk<StoredNow> {
  return (dispatch, _getState, { storageQueue }) =>
    storageQueue(() => dispatch(readStoredNow()));
}

/** Works on a copy, since Android gives neither the size nor the pieces of a picked file reliably. */
export function checkPickedFile(
  address: string,
  onProgress: OnProgress,
): Thunk<CheckedBackup> {
  return (_dispatch, _getState, { backupFiles, sharer, fileQueue }) =>
    fileQueue(async () => {
      await checkStart(backupFiles, address);
      const path = await backupFiles.copyIn(address);
      try {
        return await checkBackup(backupFiles, path, onProgress);
      } catch (error) {
        await sharer.remove(path);
        throw error;
      }
    });
}

function copyIntoStorage(path: string, onProgress: OnProgress): Thunk {
  return async (_dispatch, _getState, { backupFiles, bookStorage }) => {
    try {
      await bookStorage.restore(
        await openBackup(backupFiles, path, onProgress),
      );
    } catch {
      // A write can be stored and still reject, so what opens afterwards decides.
    }
  };
}

function isRestored(
  state: RootState,
  { settings, vendorCount, entryCount }: CheckedBackup,
): boolean {
  return (
    state.book.settings?.createdAt === settings.createdAt &&
    selectVendorCount(state) === vendorCount &&
    selectEntryCount(state) === entryCount
  );
}

/**
 * Gives 'restored', or the stored book that is in the way. Once it has written
 * anything it opens the book anew, and rejects unless that is the backup's.
 */
export function restoreBackup(
  backup: CheckedBackup,
  onProgress: OnProgress,
): Thunk<'restored' | StoredNow> {
  return async (dispatch, getState, { storageQueue }) => {
    dispatch(changeAsked());
    const stored = await storageQueue(async () => {
      const found = await dispatch(readStoredNow());
      if (mayReplace(found)) {
        dispatch(book.actions.doubted());
        await dispatch(copyIntoStorage(backup.path, onProgress));
      }
      return found;
    });
    if (!mayReplace(stored)) {
      return stored;
    }

    await dispatch(openBook());
    if (!isRestored(getState(), backup)) {
      throw new Error('The backup was not stored whole');
    }
    return 'restored';
  };
}
