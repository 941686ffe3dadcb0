import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';

export const ADD_BUTTON_SIZE = 56;

export function AddVendorButton({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <FAB
      icon="plus"
      accessibilityLabel="Add vendor"
      color={palette.onFill}
      onPress={onPress}
      style={[
        styles.button,
        {
          bottom: insets.bottom,
          right: insets.right,
          backgroundColor: palette.green,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    margin: space.lg,
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
});
