import type { PrintJob } from '../../documents/pagedDocument';
import type { SheetPurpose } from '../../services/sharer';
import { selectIsBookUsable } from '../selectors/book';
import type { Thunk } from '../store';

// Ours runs out just before Android's own, which is as long. iOS has none.
const TIME_LIMIT_MS = 30_000;

interface MadePdf {
  /** What to open the share sheet on. */
  path: string;
}

/** Gives the file's path, or null if the renderer does not answer in time. */
function renderInTime(html: string): Thunk<string | null> {
  return (_dispatch, _getState, { pdfRenderer, sharer }) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(giveUp, TIME_LIMIT_MS);
      const rendering = pdfRenderer.render(html);
      rendering.then(resolve, reject).finally(() => clearTimeout(timer));

      function giveUp(): void {
        resolve(null);
        // A file that turns up late is removed, as all data may be deleted by then.
        rendering.then(sharer.remove).catch(reject);
      }
    });
}

/** If "Delete all data" has begun, it removes any file that was made. */
export function makePdf(
  { html, fileName }: PrintJob,
  purpose: SheetPurpose,
): Thunk<MadePdf | 'tookTooLong' | 'bookDeleted'> {
  return async (dispatch, getState, { sharer, fileQueue }) => {
    if (!selectIsBookUsable(getState())) {
      return 'bookDeleted';
    }
    return fileQueue(async () => {
      const renderedPath = await dispatch(renderInTime(html));
      if (renderedPath === null) {
        return 'tookTooLong';
      }
      const path = await sharer.stage(renderedPath, fileName);
      if (purpose === 'save') {
        await sharer.keepCopy(path, fileName);
      }
      return selectIsBookUsable(getState()) ? { path } : 'bookDeleted';
    });
  };
}
