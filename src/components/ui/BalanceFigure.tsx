import type { ReactNode } from 'react';
import { balanceLabel } from '../../domain/wording';
import { useMoney } from '../../state/hooks';
import type { SizedVariant } from '../../theme/textStyles';
import { balanceTone } from '../../theme/tones';
import { AmountText } from './AmountText';
import { AppText } from './AppText';

interface BalanceFigureProps {
  balanceMinor: number;
  variant: SizedVariant;
  besideWidth: number;
  isOneLine?: boolean;
}

/** "You owe" and the amount as two texts, for the parent to lay out, or "Settled" alone. */
export function BalanceFigure({
  balanceMinor,
  variant,
  besideWidth,
  isOneLine,
}: BalanceFigureProps): ReactNode {
  const money = useMoney();
  const tone = balanceTone(balanceMinor);
  const isSettled = balanceMinor === 0;
  return (
    <>
      <AppText variant={isSettled ? variant : 'small'} tone={tone}>
        {balanceLabel(balanceMinor)}
        {isOneLine && ' '}
      </AppText>
      {!isSettled && (
        <AmountText besideWidth={besideWidth} variant={variant} tone={tone}>
          {money.withSymbol(balanceMinor)}
        </AmountText>
      )}
    </>
  );
}
