import { holdsChange, type Change } from '../../domain/applyChange';
import { undoing } from '../../domain/changes';
import { isBlank, type Book } from '../../domain/records';
import { selectIsBookUsable } from '../selectors/book';
import { book } from '../slices/book';
import { changeAsked, undo } from '../slices/undo';
import { UnreadableBookError } from '../storage/format';
import type { Thunk } from '../store';

/** A failure that has advice for the user, as its message. */
export class ErrorWithAdvice extends Error {}

/**
 * A write can be stored and still reject, so after one, storage has the last word.
 * If storage has lost the book, the one in memory stays, as it can still be backed up.
 */
export function readAgain(): Thunk<Book> {
  return async (dispatch, getState, { bookStorage }) => {
    const isShownWhole =
      selectIsBookUsable(getState()) && !isBlank(getState().book);
    const loss = new ErrorWithAdvice(
      'The stored book is damaged, so send a backup now',
    );
    dispatch(book.actions.doubted());
    const stored = await bookStorage.read().catch(error => {
      throw error instanceof UnreadableBookError && isShownWhole ? loss : error;
    });
    if (isBlank(stored) && isShownWhole) {
      throw loss;
    }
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
      const { isInDoubt } = getState().book;
      if (isInDoubt) {
        await dispatch(readAgain());
      }
      const before = getState().book;
      const change = build(before);
      await dispatch(commit(change));
      // After a doubt, an earlier try may have replaced the records that Undo needs.
      if (offersUndo && !isInDoubt) {
        dispatch(
          undo.actions.offered({ turn, offer: undoing(before, change) }),
        );
      }
    });
  };
}
