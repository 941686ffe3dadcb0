import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface BackupState {
  /** Null unless a backup is being made. */
  percentDone: number | null;
}

const initialState: BackupState = { percentDone: null };

/** A backup goes on when its screen is left, so every screen must know of it. */
export const backup = createSlice({
  name: 'backup',
  initialState,
  reducers: {
    progressed(state, { payload }: PayloadAction<number>) {
      state.percentDone = payload;
    },
    ended: () => initialState,
  },
});
