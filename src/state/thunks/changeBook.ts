import type { Change } from '../../domain/applyChange';
import type { Book } from '../../domain/records';
import { selectIsBookUsable } from '../selectors/book';
import { book } from '../slices/book';
import type { Thunk } from '../store';

/**
 * The one way to change the book. Each change builds on those before it, and is
 * stored first and shown after. If it is not stored, the thunk rejects.
 */
export function changeBook(build: (before: Book) => Change): Thunk {
  return async (dispatch, getState, { bookStorage, storageQueue }) => {
    if (!selectIsBookUsable(getState())) {
      throw new Error('The book is not open for changes');
    }
    await storageQueue(async () => {
      const before = getState().book;
      const change = build(before);
      await bookStorage.write(change, before);
      dispatch(book.actions.changed(change));
    });
  };
}
