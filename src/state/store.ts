import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import { createQueue, type Queue } from './queue';
import { backup } from './slices/backup';
import { book } from './slices/book';
import { customPeriod } from './slices/customPeriod';
import { undo } from './slices/undo';
import { createBookStorage, type BookStorage } from './storage/bookStorage';

interface ThunkTools extends Omit<Services, 'storage' | 'locale'> {
  bookStorage: BookStorage;
  // Apart, so that a slow PDF never holds up a save, nor the safety copy either.
  storageQueue: Queue;
  fileQueue: Queue;
  copyQueue: Queue;
}

// The locale is set when the store is made, and no action changes it.
const reducer = combineSlices(book, backup, undo, customPeriod, {
  locale: (locale: string = 'en') => locale,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkTools,
  UnknownAction
>;

export function createAppStore({
  storage,
  locale,
  ...services
}: Services): AppStore {
  const tools: ThunkTools = {
    ...services,
    bookStorage: createBookStorage(storage),
    storageQueue: createQueue(),
    fileQueue: createQueue(),
    copyQueue: createQueue(),
  };
  return configureStore({
    reducer,
    preloadedState: { locale },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: tools },
        // Both of these debug checks walk the whole book on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
