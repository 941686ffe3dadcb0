import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import type { Accent, Tone } from '../../theme/tones';
import { AppText } from './AppText';
import { Glyph, type IconName } from './Glyph';

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  outlined?: boolean;
  /** Sets a long label smaller, to fit half a line. */
  compact?: boolean;
  accent?: Accent;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: ViewStyle;
}

/** Paper's own Button cuts its label to one line, which large text overflows. */
export function ActionButton({
  label,
  onPress,
  outlined,
  compact,
  accent = 'green',
  icon,
  busy,
  disabled,
  style,
}: ActionButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const borderColor = disabled ? palette.muted : palette[accent];
  const backgroundColor = outlined ? palette.card : borderColor;
  const enabledTone: Tone = outlined ? accent : 'onFill';
  const tone = disabled ? 'secondText' : enabledTone;

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor, borderColor },
        style,
      ]}
    >
      <View style={styles.content}>
        {busy && <ActivityIndicator color={palette[tone]} />}
        {icon && !busy && <Glyph name={icon} tone={tone} />}
        <AppText
          variant={compact ? 'label' : 'strong'}
          tone={tone}
          centered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    // Paper's `borderless` would clip the ripple too, but drops the fill on Android 7 and 8.
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { paddingHorizontal: space.xs },
  label: { flexShrink: 1 },
});
