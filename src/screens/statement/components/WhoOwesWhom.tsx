import type { ReactNode } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { closingSentence, type Statement } from '../../../domain/statement';
import { useMoney } from '../../../state/hooks';

export function WhoOwesWhom({
  statement,
}: {
  statement: Statement;
}): ReactNode {
  const { before, amount, after } = closingSentence(statement, useMoney());
  return (
    <AppText variant="detail" centered>
      {before}
      <AppText variant="emphasis">{amount}</AppText>
      {after}
    </AppText>
  );
}
