import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Book, Ledger, Settings } from '../../domain/records';
import type { BookProblem } from '../storage/UnreadableBookError';

interface BookState extends Book {
  status: 'unopened' | 'opening' | 'open' | BookProblem;
  isBeingDeleted: boolean;
}

const initialState: BookState = {
  status: 'unopened',
  isBeingDeleted: false,
  settings: null,
  ledgers: {},
};

// Only thunks dispatch these, and only once storage holds the change.
// A ledger is frozen shallowly on its way in, or Immer would walk every entry.
export const book = createSlice({
  name: 'book',
  initialState,
  reducers: {
    opening: (): BookState => ({ ...initialState, status: 'opening' }),
    opened(state, { payload }: PayloadAction<Book>) {
      Object.values(payload.ledgers).forEach(ledger => freeze(ledger));
      return { ...state, ...payload, status: 'open' };
    },
    foundUnreadable(state, { payload }: PayloadAction<BookProblem>) {
      state.status = payload;
    },
    settingsSaved(state, { payload }: PayloadAction<Settings>) {
      state.settings = payload;
    },
    ledgerSaved(state, { payload }: PayloadAction<Ledger>) {
      state.ledgers[payload.vendor.id] = freeze(payload);
    },
    ledgerDeleted(state, { payload: vendorId }: PayloadAction<string>) {
      delete state.ledgers[vendorId];
    },
    deletingStarted(state) {
      state.isBeingDeleted = true;
    },
    deletingFailed(state) {
      state.isBeingDeleted = false;
    },
    deleted: (): BookState => ({ ...initialState, status: 'open' }),
  },
});
