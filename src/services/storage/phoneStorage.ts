import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from './storage';

// Unlike the library's default store, a named one writes atomically on both
// systems and has no 6 MB cap on Android.
export const phoneStorage: Storage = createAsyncStorage('dueleaf');
