import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { book } from './book';

interface SpotlightState {
  entryId: string | null;
}

const initialState: SpotlightState = { entryId: null };

/** The entry that its ledger is to show and mark: one just saved, or found. */
export const spotlight = createSlice({
  name: 'spotlight',
  initialState,
  reducers: {
    aimed: (_state, { payload }: PayloadAction<string>) => ({
      entryId: payload,
    }),
    shown: () => initialState,
  },
  extraReducers: builder =>
    builder.addCase(book.actions.deleted, () => initialState),
});
