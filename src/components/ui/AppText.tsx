import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  maxScaleOf,
  textStyles,
  type TextVariant,
} from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';
import type { Tone } from '../../theme/tones';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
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
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[
        styles.text,
        textStyles[variant],
        { color: palette[tone] },
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // With no alignment, an Arabic name would stand on the other side from its row.
  text: { maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
