import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';

interface TappableCardProps {
  /** The whole card as one spoken sentence. */
  label: string;
  onPress: () => void;
  isMarked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  contentStyle?: ViewStyle;
  children: ReactNode;
}

export function TappableCard({
  label,
  onPress,
  isMarked,
  disabled,
  style,
  contentStyle,
  children,
}: TappableCardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = {
    backgroundColor: isMarked ? palette.muted : palette.card,
    borderColor: palette.border,
    outlineColor: palette.fieldOutline,
  };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-selected={isMarked}
      onPress={onPress}
      disabled={disabled}
      // Paper would work these out again for every row.
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      style={[styles.card, colors, isMarked && styles.marked, style]}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  // An outline moves nothing, as a thicker border would.
  marked: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
