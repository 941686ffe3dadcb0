import type { PrintJob } from '../../documents/printJob';
import type { SheetPurpose } from '../../services/sharer';
import { selectIsBookUsable } from '../selectors/book';
import type { Thunk } from '../store';

/**
 * Makes a PDF and gives the path to open the share sheet on. It gives null if
 * "Delete all data" has begun, which then removes any file that was made.
 */
export function makePdf(
  { html, fileName }: PrintJob,
  purpose: SheetPurpose,
): Thunk<string | null> {
  return async (_dispatch, getState, { pdfRenderer, sharer, fileQueue }) => {
    if (!selectIsBookUsable(getState())) {
      return null;
    }
    return fileQueue(async () => {
      const path = await sharer.stage(await pdfRenderer.render(html), fileName);
      if (purpose === 'save') {
        await sharer.keepCopy(path, fileName);
      }
      return selectIsBookUsable(getState()) ? path : null;
    });
  };
}
