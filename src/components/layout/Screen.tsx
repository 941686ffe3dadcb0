import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { AboveKeyboard } from './AboveKeyboard';
import { useToastsAbove } from './ToastHost';

interface ScreenProps {
  /** Drawn on the green band at the top. */
  header: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** How far up a floating button reaches, on a screen with no footer. */
  floatingHeight?: number;
  children: ReactNode;
}

/** Keeps every screen clear of the status bar, notches, home bar and keyboard. */
export function Screen({
  header,
  footer,
  floatingHeight = 0,
  children,
}: ScreenProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastsAbove(footer ? footerHeight : floatingHeight);

  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: insets.bottom };
  const band = {
    paddingTop: insets.top,
    backgroundColor: palette.header,
    experimental_backgroundImage: palette.headerGradient,
  };
  const bar = { backgroundColor: palette.card, borderColor: palette.border };

  return (
    <AboveKeyboard
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[sides, band]}>{header}</View>
      <View style={[styles.fill, sides, !footer && bottom]}>{children}</View>
      {footer && (
        <View style={[styles.bar, sides, bottom, bar]}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </View>
      )}
    </AboveKeyboard>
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
