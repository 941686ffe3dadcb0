import type { DayPicker } from './dayPicker';
import type { PdfRenderer } from './pdfRenderer';
import type { Sharer } from './sharer';
import type { Storage } from './storage';

/** All that the app needs from the device. An entry point hands these in. */
export interface Services {
  storage: Storage;
  pdfRenderer: PdfRenderer;
  sharer: Sharer;
  DayPicker: DayPicker;
  /** A language tag such as "en-IN", for amounts and name order. */
  locale: string;
}
