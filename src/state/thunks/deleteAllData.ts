import { isBlank } from '../../domain/records';
import { book } from '../slices/book';
import type { Thunk } from '../store';
import { readAgain } from './changeBook';

function clearKeys(): Thunk {
  return async (dispatch, _getState, { bookStorage }) => {
    try {
      await bookStorage.clear();
    } catch (error) {
      if (!isBlank(await dispatch(readAgain()))) {
        throw error;
      }
    }
  };
}

/**
 * Takes no new work and waits for what is under way. The keys go last and all
 * at once, so a failure leaves the whole book and never looks like success.
 */
export function deleteAllData(): Thunk {
  return async (
    dispatch,
    _getState,
    { backupFiles, sharer, storageQueue, fileQueue, copyQueue },
  ) => {
    dispatch(book.actions.deletingStarted());
    try {
      await fileQueue(sharer.removeWorkingFiles);
      await copyQueue(backupFiles.removeSafetyCopy);
      await fileQueue(sharer.removeSavedFiles);
      await storageQueue(() => dispatch(clearKeys()));
    } catch (error) {
      dispatch(book.actions.deletingFailed());
      throw error;
    }
    dispatch(book.actions.deleted());
  };
}
