import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** An amount is never cut off or broken: with too little room, it shrinks. */
export function AmountText({ style, ...textProps }: AppTextProps): ReactNode {
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%' },
});
