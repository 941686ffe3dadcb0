import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, type ChipProps } from 'react-native-paper';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { MAX_TEXT_SCALE } from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';

interface PillProps extends Omit<ChipProps, 'children'> {
  /** A few words: a Chip has only one line. */
  label: string;
  muted?: boolean;
}

const HEIGHT = 32;
const REST_OF_TARGET = (TOUCH_TARGET - HEIGHT) / 2;

/** Paper's Chip in our colours, inside a full touch target. */
export function Pill({ label, muted, compact, ...chip }: PillProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Chip
      accessibilityLabel={label}
      selectedColor={muted ? palette.text : palette.green}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      hitSlop={{ top: REST_OF_TARGET, bottom: REST_OF_TARGET }}
      compact
      style={[
        styles.chip,
        { backgroundColor: muted ? palette.muted : palette.greenTint },
      ]}
      textStyle={[styles.label, compact && styles.compactLabel]}
      {...chip}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    marginVertical: REST_OF_TARGET,
    borderRadius: radius.sheet,
    borderWidth: 0,
  },
  label: { minWidth: TOUCH_TARGET - 2 * space.sm, textAlign: 'center' },
  compactLabel: { marginLeft: space.sm, marginRight: space.sm },
});
