import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { OverlayHost } from '../components/modals/OverlayHost';
import { ToastHost } from '../components/ui/ToastHost';
import type { Services } from '../services/services';
import { CrashBoundary } from './CrashBoundary';
import { Launcher } from './Launcher';
import { Providers } from './Providers';
import { Routes } from './Routes';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <Providers services={services}>
      <StatusBar barStyle="light-content" />
      <Launcher>
        <CrashBoundary>
          <OverlayHost>
            <Routes />
          </OverlayHost>
        </CrashBoundary>
      </Launcher>
      <ToastHost />
    </Providers>
  );
}
