import { createContext, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** An overlay calls this with 1 as it opens, and with -1 as it closes. */
export const CountOverlayContext = createContext<
  ((change: number) => void) | null
>(null);

/** Draws sheets and dialogs over its children, which a screen reader then cannot reach. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, countOverlay] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <CountOverlayContext value={countOverlay}>
      <Portal.Host>
        <View
          collapsable={false}
          aria-hidden={openCount > 0}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </CountOverlayContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
