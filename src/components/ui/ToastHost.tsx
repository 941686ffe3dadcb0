import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { TINTS, type Accent } from '../../theme/tones';
import { AppText } from './AppText';
import { Glyph, type IconName } from './Glyph';

interface ToastCardProps {
  accent: Accent;
  icon: IconName;
  message?: string;
}

function ToastCard({ accent, icon, message }: ToastCardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = {
    backgroundColor: palette[TINTS[accent]],
    borderColor: palette[accent],
  };
  return (
    <View style={[styles.card, colors]}>
      <Glyph name={icon} tone={accent} size={24} />
      <AppText role="alert" variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

// The library would keep a hidden toast off screen, where a screen reader finds it.
const config: ToastConfig = {
  success: ({ isVisible, text1 }) =>
    isVisible && (
      <ToastCard accent="green" icon="check-circle" message={text1} />
    ),
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastCard accent="red" icon="alert-circle" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + space.sm} />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    // It lies over the header, whose buttons must keep working.
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
