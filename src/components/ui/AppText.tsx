import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_TEXT_SCALE,
  textStyles,
  type TextVariant,
} from '../../theme/textStyles';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        textStyles[variant],
        { color: palette[tone] },
        centered ? styles.centered : styles.leading,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Otherwise an Arabic name would line up on the other side from its row.
  leading: { textAlign: 'left' },
});
