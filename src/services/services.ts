import type { BackupFiles } from './backupFiles';
import type { DayPicker } from './dayPicker';
import type { PdfRenderer } from './pdfRenderer';
import type { Sharer } from './sharer';
import type { Storage } from './storage';

/** All that the app needs from the device. An entry point hands these in. */
export interface Services {
  storage: Storage;
  pdfRenderer: PdfRenderer;
  sharer: Sharer;
  backupFiles: BackupFiles;
  DayPicker: DayPicker;
  /** Keeps the book and the app's files out of the phone's cloud backups. */
  keepOutOfCloudBackups: () => Promise<void>;
  /** A language tag such as "en-IN", for amounts and name order. */
  locale: string;
}
