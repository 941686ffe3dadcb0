import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isBackwards, type Period } from '../../domain/periods';
import { book } from './book';

interface CustomPeriodState {
  lastUsed: Period | null;
}

const initialState: CustomPeriodState = { lastUsed: null };

/** Where "Custom" starts, so that one range can be used for vendor after vendor. */
export const customPeriod = createSlice({
  name: 'customPeriod',
  initialState,
  reducers: {
    picked: (state, { payload }: PayloadAction<Period>) =>
      isBackwards(payload) ? state : { lastUsed: payload },
  },
  extraReducers: builder =>
    builder.addCase(book.actions.deleted, () => initialState),
});
