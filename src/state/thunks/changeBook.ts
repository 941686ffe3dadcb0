import { holdsChange, type Change } from '../../domain/applyChange';
import { undoing } from '../../domain/changes';
import type { Book } from '../../domain/records';
import { selectIsBookUsable } from '../selectors/book';
import { book } from '../slices/book';
import { changeAsked, undo } from '../slices/undo';
import type { Thunk } from '../store';
import { readBook } from './launch';

/** A write can be stored and still reject, so after one, storage has the last word. */
export function readAgain(): Thunk<Book> {
  return async dispatch => {
    dispatch(book.actions.doubted());
    const stored = await dispatch(readBook());
    dispatch(book.actions.opened(stored));
    return stored;
  };
}

function commit(change: Change): Thunk {
  return async (dispatch, getState, { bookStorage }) => {
    try {
      await bookStorage.write(change, getState().book);
    } catch (error) {
      if (holdsChange(await dispatch(readAgain()), change)) {
        return;
      }
      throw error;
    }
    dispatch(book.actions.changed(change));
  };
}

/**
 * The one way to change the book. Each change builds on those before it, and is
 * stored first and shown after. If it is not stored, the thunk rejects.
 */
export function changeBook(
  build: (before: Book) => Change,
  { offersUndo = false } = {},
): Thunk {
  return async (dispatch, getState, { storageQueue }) => {
    if (!selectIsBookUsable(getState())) {
      throw new Error('The book is not open for changes');
    }
    dispatch(changeAsked());
    const { turn } = getState().undo;

    await storageQueue(async () => {
      if (getState().book.isInDoubt) {
        await dispatch(readAgain());
      }
      const before = getState().book;
      const change = build(before);
      await dispatch(commit(change));
      if (offersUndo) {
        dispatch(
          undo.actions.offered({ turn, offer: undoing(before, change) }),
        );
      }
    });
  };
}
