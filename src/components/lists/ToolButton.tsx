import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { AppText } from '../ui/AppText';
import { Glyph, type IconName } from '../ui/Glyph';
import { TappableCard } from './TappableCard';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  /** Shown after the icon. */
  caption?: string;
  isOn?: boolean;
  onPress: () => void;
}

/** The button beside a search box. */
export function ToolButton({
  label,
  icon,
  caption,
  isOn,
  onPress,
}: ToolButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const tone = isOn ? 'green' : 'text';
  return (
    <TappableCard
      label={label}
      style={
        isOn && {
          backgroundColor: palette.greenTint,
          borderColor: palette.green,
        }
      }
      onPress={onPress}
      contentStyle={styles.content}
    >
      <Glyph name={icon} tone={tone} size={24} />
      {caption !== undefined && (
        <AppText variant="label" tone={tone}>
          {caption}
        </AppText>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});
