import { book } from '../slices/book';
import { bookProblemOf } from '../storage/format';
import type { Thunk } from '../store';

/** Reads the book. What went wrong, if anything, becomes the book's status. */
export function openBook(): Thunk {
  return async (dispatch, _getState, { bookStorage, storageQueue }) => {
    dispatch(book.actions.opening());
    try {
      dispatch(book.actions.opened(await storageQueue(bookStorage.read)));
    } catch (error) {
      dispatch(book.actions.foundUnreadable(bookProblemOf(error)));
    }
  };
}

export function tidyFiles(): Thunk {
  return (_dispatch, _getState, { keepOutOfCloudBackups, sharer, fileQueue }) =>
    fileQueue(async () => {
      await keepOutOfCloudBackups();
      await sharer.removeWorkingFiles();
    });
}
