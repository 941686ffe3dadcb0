import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { roomInsideCard } from '../../theme/sizes';
import { widthOfFigure, type SizedVariant } from '../../theme/textStyles';
import { AppText, type AppTextProps } from './AppText';

interface AmountTextProps extends AppTextProps {
  variant: SizedVariant;
  /** The width of whatever always shares its line. */
  besideWidth?: number;
  children: string;
}

/**
 * An amount is never cut off or broken: with too little room, it shrinks. Only
 * one that may not fit is allowed to, as Android shrinks it even when it fits.
 */
export function AmountText({
  besideWidth = 0,
  ...props
}: AmountTextProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const mayNotFit =
    widthOfFigure(props.children, props.variant, fontScale) >
    roomInsideCard(width) - besideWidth;
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit={mayNotFit} {...props} />
  );
}
