import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { AppText } from './AppText';
import { Glyph, type IconName } from './Glyph';

interface PillProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  muted?: boolean;
}

/** A chip 32 high inside a full touch target, which Paper's Chip lacks. */
export function Pill({
  label,
  onPress,
  icon,
  muted,
  ...accessibility
}: PillProps): ReactNode {
  const { palette } = useAppTheme();
  const tone = muted ? 'text' : 'green';
  const backgroundColor = muted ? palette.muted : palette.greenTint;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      {...accessibility}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Glyph name={icon} tone={tone} size={18} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});
