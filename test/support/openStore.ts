import { createAppStore } from '../../src/state/store';
import { openBook } from '../../src/state/thunks/launch';

/** A launch without the screens. */
export async function openStore(phone) {
  const store = createAppStore(phone);
  await store.dispatch(openBook());
  return { dispatch: store.dispatch, book: () => store.getState().book };
}
