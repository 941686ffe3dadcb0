import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Glyph, type IconName } from '../ui/Glyph';
import { fieldStyles } from './fieldStyles';

interface FieldButtonProps {
  label: string;
  value: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function FieldButton({
  label,
  value,
  icon,
  disabled,
  onPress,
}: FieldButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-valuetext={value}
      disabled={disabled}
      onPress={onPress}
      style={[
        fieldStyles.outline,
        fieldStyles.clipped,
        { borderColor: palette.fieldOutline },
      ]}
    >
      <View style={styles.content}>
        <AppText style={styles.value}>{value}</AppText>
        <Glyph name={icon} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingEnd: space.sm,
  },
  value: { flex: 1 },
});
