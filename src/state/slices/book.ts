import {
  createSlice,
  current,
  freeze,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { applyChange, type Change } from '../../domain/applyChange';
import type { Book } from '../../domain/records';
import type { BookProblem } from '../storage/format';

interface BookState extends Book {
  status: 'unopened' | 'opening' | 'open' | BookProblem;
  /** A write was rejected, so storage may differ from this until it is read again. */
  isInDoubt: boolean;
  isBeingDeleted: boolean;
  /** Each opening starts the screens afresh. */
  openings: number;
}

const initialState: BookState = {
  status: 'unopened',
  isInDoubt: false,
  isBeingDeleted: false,
  openings: 0,
  settings: null,
  ledgers: {},
};

function hold(state: BookState, { settings, ledgers }: Book): void {
  state.settings = settings;
  // Frozen shallowly, or Immer would walk every entry.
  state.ledgers = freeze(ledgers);
}

// Only thunks dispatch these.
export const book = createSlice({
  name: 'book',
  initialState,
  reducers: {
    opening: ({ openings }): BookState => ({
      ...initialState,
      status: 'opening',
      openings: openings + 1,
    }),
    opened(state, { payload }: PayloadAction<Book>) {
      hold(state, payload);
      state.status = 'open';
      state.isInDoubt = false;
    },
    doubted(state) {
      state.isInDoubt = true;
    },
    foundUnreadable(state, { payload }: PayloadAction<BookProblem>) {
      state.status = payload;
    },
    /** Dispatched only once storage holds the change. */
    changed(state, { payload }: PayloadAction<Change>) {
      hold(state, applyChange(current(state), payload));
    },
    deletingStarted(state) {
      state.isBeingDeleted = true;
    },
    deletingFailed(state) {
      state.isBeingDeleted = false;
    },
    deleted: ({ openings }): BookState => ({
      ...initialState,
      status: 'open',
      openings,
    }),
  },
});
