import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../services/services';
import { phoneBackupFiles } from './phoneBackupFiles';
import { PhoneDayPicker } from './PhoneDayPicker';
import { keepOutOfCloudBackups } from './phoneFiles';
import { phoneLocale } from './phoneLocale';
import { phonePdfRenderer } from './phonePdfRenderer';
import { phoneSharer } from './phoneSharer';

export function createPhoneServices(): Services {
  return {
    // Unlike the library's default store, a named one writes atomically on both
    // systems and has no 6 MB cap on Android.
    storage: createAsyncStorage('dueleaf'),
    pdfRenderer: phonePdfRenderer,
    sharer: phoneSharer,
    backupFiles: phoneBackupFiles,
    DayPicker: PhoneDayPicker,
    keepOutOfCloudBackups,
    locale: phoneLocale(),
  };
}
