import { book } from '../slices/book';
import type { Thunk } from '../store';

/**
 * Takes no new work and waits for what is under way. The keys go last and all
 * at once, so a failure leaves the whole book and never looks like success.
 */
export function deleteAllData(): Thunk {
  return async (
    dispatch,
    _getState,
    { bookStorage, sharer, storageQueue, fileQueue },
  ) => {
    dispatch(book.actions.deletingStarted());
    try {
      await fileQueue(sharer.removeWorkingFiles);
      await fileQueue(sharer.removeSavedPdfs);
      await storageQueue(bookStorage.clear);
    } catch (error) {
      dispatch(book.actions.deletingFailed());
      throw error;
    }
    dispatch(book.actions.deleted());
  };
}
