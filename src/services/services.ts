import type { DayPicker } from './dayPicking/dayPicker';
import type { PdfRenderer } from './pdf/pdfRenderer';
import type { Sharer } from './sharing/sharer';
import type { Storage } from './storage/storage';

/** All that the app needs from the device. An entry point hands these in. */
export interface Services {
  storage: Storage;
  pdfRenderer: PdfRenderer;
  sharer: Sharer;
  DayPicker: DayPicker;
  /** A language tag such as "en-IN", for amounts and name order. */
  locale: string;
}
