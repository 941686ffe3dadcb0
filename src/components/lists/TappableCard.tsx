import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';

interface TappableCardProps {
  /** The whole card as one spoken sentence. */
  label: string;
  onPress: () => void;
  isMarked?: boolean;
  contentStyle?: ViewStyle;
  children: ReactNode;
}

export function TappableCard({
  label,
  onPress,
  isMarked,
  contentStyle,
  children,
}: TappableCardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = isMarked
    ? { backgroundColor: palette.greenTint, borderColor: palette.green }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-selected={isMarked}
      onPress={onPress}
      style={[styles.card, colors]}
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
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
