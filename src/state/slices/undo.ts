import {
  createAction,
  createSlice,
  current,
  freeze,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Change } from '../../domain/applyChange';
import { book } from './book';

interface UndoState {
  /** Counts the changes that have been asked for. */
  turn: number;
  /** What would undo the last of them. */
  offer: Change | null;
}

const initialState: UndoState = { turn: 0, offer: null };

export const changeAsked = createAction('undo/changeAsked');

/** An offer ends as soon as another change is asked for, so it never overwrites newer records. */
export const undo = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    offered(
      state,
      { payload }: PayloadAction<{ turn: number; offer: Change }>,
    ) {
      if (payload.turn === state.turn) {
        state.offer = freeze(payload.offer);
      }
    },
    /** The form would go on showing what was undone, and save it again. */
    entryOpened(state, { payload: entryId }: PayloadAction<string>) {
      if (
        current(state).offer?.putEntries.some(entry => entry.id === entryId)
      ) {
        state.offer = null;
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(changeAsked, book.actions.deletingStarted),
      ({ turn }) => ({ turn: turn + 1, offer: null }),
    ),
});
