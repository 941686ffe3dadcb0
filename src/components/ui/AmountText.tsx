import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from './AppText';

/** An amount is never cut off or broken: with too little room, it shrinks. */
export function AmountText(props: AppTextProps): ReactNode {
  return <AppText numberOfLines={1} adjustsFontSizeToFit {...props} />;
}
