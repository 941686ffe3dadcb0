import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/useAppTheme';

interface ScreenProps {
  /** Drawn on the green band at the top. */
  header: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps every screen clear of the status bar, notches, home bar and keyboard. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: insets.bottom };
  const band = {
    paddingTop: insets.top,
    backgroundColor: palette.header,
    experimental_backgroundImage: palette.headerGradient,
  };
  const bar = { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for that can go under it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[sides, band]}>{header}</View>
      <View style={[styles.fill, sides, !footer && bottom]}>{children}</View>
      {footer && (
        <View style={[styles.bar, sides, bottom, bar]}>
          <View style={styles.footer}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
