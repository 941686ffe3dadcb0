import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { longestFigures, type Statement } from '../../domain/statement';
import { useMoney } from '../../state/hooks';
import { widthOfFigure } from '../../theme/textStyles';

export interface ColumnWidths {
  amount: number;
  balance: number;
}

/** Rows are laid out one by one, so they line up only if they are told their widths. */
export function useColumnWidths(statement: Statement): ColumnWidths {
  const money = useMoney();
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const widest = (texts: string[]): number =>
      Math.ceil(
        Math.max(...texts.map(text => widthOfFigure(text, 'label', fontScale))),
      );
    const { amounts, balances } = longestFigures(statement, money);
    return {
      amount: widest(['Amount', ...amounts]),
      balance: widest(['Balance', ...balances]),
    };
  }, [statement, money, fontScale]);
}
