import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import type { IconName } from '../ui/Glyph';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton({
  icon,
  label,
  onPress,
}: HeaderButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <IconButton
      icon={{ source: icon, direction: 'auto' }}
      iconColor={palette.onHeader}
      size={26}
      accessibilityLabel={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="chevron-left"
      label="Back"
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: 0,
    borderRadius: TOUCH_TARGET / 2,
  },
});
