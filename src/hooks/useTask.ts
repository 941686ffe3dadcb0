import { useRef, useState } from 'react';
import { showError } from '../services/toasts';
import { ErrorWithAdvice } from '../state/thunks/changeBook';

interface Task {
  isBusy: boolean;
  run: (work: () => Promise<unknown>) => Promise<void>;
}

/** A button's slow work: a second tap is ignored, and a failure shows a toast. */
export function useTask(failureMessage: string, showFailure = showError): Task {
  const [isBusy, setBusy] = useState(false);
  // State alone would let in a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      const advice =
        error instanceof ErrorWithAdvice ? `. ${error.message}` : '';
      showFailure(failureMessage + advice);
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { isBusy, run };
}
