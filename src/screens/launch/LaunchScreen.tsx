import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LeafMark } from '../../components/ui/LeafMark';
import { useAppTheme } from '../../theme/themes';

/** Looks the same as the native launch screen that it follows. */
export function LaunchScreen(): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening your book"
      style={[styles.screen, { backgroundColor: palette.header }]}
    >
      <LeafMark />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
