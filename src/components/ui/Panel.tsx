import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';

/** A card. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.card, borderColor: palette.border };
  return <View style={[styles.panel, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
