import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { ToastHost } from '../components/layout/ToastHost';
import { OverlayHost } from '../components/modals/OverlayHost';
import type { Services } from '../services/services';
import type { AppStore } from '../state/store';
import { CrashBoundary } from './CrashBoundary';
import { Launcher } from './Launcher';
import { Providers } from './Providers';
import { Routes } from './Routes';

interface AppProps {
  services: Services;
  /** Made once by the entry point: Android remounts the root when the font size or language changes. */
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactNode {
  return (
    <Providers services={services} store={store}>
      <StatusBar barStyle="light-content" />
      <ToastHost>
        <Launcher>
          <CrashBoundary>
            <OverlayHost>
              <Routes />
            </OverlayHost>
          </CrashBoundary>
        </Launcher>
      </ToastHost>
    </Providers>
  );
}
