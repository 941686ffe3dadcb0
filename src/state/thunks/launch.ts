import { isBlank, type Book } from '../../domain/records';
import { book } from '../slices/book';
import { bookProblemOf, UnreadableBookError } from '../storage/format';
import type { Thunk } from '../store';

/** Android deletes a database that it finds corrupt. Only the safety copy tells that from a new install. */
function readBook(): Thunk<Book> {
  return async (_dispatch, _getState, { bookStorage, backupFiles }) => {
    const stored = await bookStorage.read();
    if (isBlank(stored) && (await backupFiles.findSafetyCopy()) !== null) {
      throw new UnreadableBookError('lost');
    }
    return stored;
  };
}

/** Reads the book. What went wrong, if anything, becomes the book's status. */
export function openBook(): Thunk {
  return async (dispatch, _getState, { storageQueue }) => {
    dispatch(book.actions.opening());
    try {
      dispatch(
        book.actions.opened(await storageQueue(() => dispatch(readBook()))),
      );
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
