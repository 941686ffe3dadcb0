import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TitleBar } from '../../../components/layout/TitleBar';
import { AppText } from '../../../components/ui/AppText';
import { LeafMark } from '../../../components/ui/LeafMark';
import { useIsKeyboardOpen } from '../../../hooks/keyboard';
import { space } from '../../../theme/sizes';

export function Welcome(): ReactNode {
  // On a small phone, the welcome and the keyboard would leave no room for the field.
  if (useIsKeyboardOpen()) {
    return <TitleBar title="Dueleaf" left={null} />;
  }
  return (
    <View style={styles.welcome}>
      <LeafMark />
      <AppText role="heading" variant="headline" tone="onHeader">
        Dueleaf
      </AppText>
      <AppText tone="onHeader" centered>
        Know what you owe every vendor.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
});
