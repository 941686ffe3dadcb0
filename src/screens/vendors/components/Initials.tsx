import type { ReactNode } from 'react';
import { Avatar } from 'react-native-paper';
import { initialsOf } from '../../../domain/text';
import { textStyles } from '../../../theme/textStyles';
import { useAppTheme } from '../../../theme/useAppTheme';

export function Initials({ name }: { name: string }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Avatar.Text
      label={initialsOf(name)}
      size={44}
      color={palette.secondText}
      labelStyle={textStyles.strong}
      style={{ backgroundColor: palette.muted }}
    />
  );
}
