import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useKeepSafetyCopy } from '../hooks/useKeepSafetyCopy';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { showError } from '../services/toasts';
import { useStoreDispatch, useStoreSelector } from '../state/hooks';
import { openBook, tidyFiles } from '../state/thunks/launch';

/** Does the work of a launch, and shows the app's mark until the book is read. */
export function Launcher({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useStoreDispatch();
  const keepCopy = useKeepSafetyCopy();
  const status = useStoreSelector(state => state.book.status);

  useEffect(() => {
    if (status === 'unopened') {
      dispatch(openBook());
      dispatch(tidyFiles()).catch(() =>
        showError("Could not tidy the app's files. Is the phone full?"),
      );
    }
  }, [dispatch, status]);

  useEffect(() => {
    if (status !== 'open') {
      return;
    }
    keepCopy('daily');
    const listener = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        keepCopy('daily');
      }
    });
    return () => listener.remove();
  }, [keepCopy, status]);

  return status === 'unopened' || status === 'opening' ? (
    <LaunchScreen />
  ) : (
    children
  );
}
