import { useCallback } from 'react';
import { showError } from '../services/toasts';
import { useStoreDispatch } from '../state/hooks';
import { keepSafetyCopy } from '../state/thunks/safetyCopy';

/** Starts the safety copy, which nothing waits for, and tells if it fails. */
export function useKeepSafetyCopy(): (when: 'daily' | 'now') => void {
  const dispatch = useStoreDispatch();
  return useCallback(
    when => {
      dispatch(keepSafetyCopy(when)).catch(() =>
        showError("Could not make today's safety copy. Is the phone full?"),
      );
    },
    [dispatch],
  );
}
