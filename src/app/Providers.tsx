import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/services';
import type { AppStore } from '../state/store';
import { darkTheme, lightTheme } from '../theme/themes';

interface ProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

/** Paper is innermost: its sheets and dialogs see only the providers above it. */
export function Providers({
  services,
  store,
  children,
}: ProvidersProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  // Covers the native launch screen, which stays behind the app.
  const ground = { backgroundColor: theme.palette.background };

  return (
    <ServicesContext value={services}>
      <ReduxProvider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={ground}>
          <PaperProvider theme={theme}>{children}</PaperProvider>
        </SafeAreaProvider>
      </ReduxProvider>
    </ServicesContext>
  );
}
