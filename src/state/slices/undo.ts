import {
  createAction,
  createSlice,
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
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(changeAsked, book.actions.deletingStarted),
      ({ turn }) => ({ turn: turn + 1, offer: null }),
    ),
});
