import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { Icon } from 'react-native-paper';
import { useAppTheme } from '../../theme/themes';
import type { Tone } from '../../theme/tones';

export type IconName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Glyph({
  name,
  tone = 'text',
  size = 20,
}: GlyphProps): ReactNode {
  const { palette } = useAppTheme();
  return <Icon source={name} size={size} color={palette[tone]} />;
}
