import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cardSlices } from '../../../components/lists/cardSlices';
import { AppText } from '../../../components/ui/AppText';
import { Panel } from '../../../components/ui/Panel';
import { formatDay } from '../../../domain/days';
import { NO_TRANSACTIONS, type Statement } from '../../../domain/statement';
import { markAdvance } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import type { ColumnWidths } from '../useColumnWidths';
import { StatementLine } from './StatementLine';

interface TableHeadProps {
  statement: Statement;
  widths: ColumnWidths;
}

const { row, joinedAbove, joinedBelow } = cardSlices;

/** The table's lines before its first entry. */
export function TableHead({ statement, widths }: TableHeadProps): ReactNode {
  const money = useMoney();
  const { period, openingMinor, rows } = statement;
  return (
    <View>
      <Panel accessible style={[row, joinedBelow]}>
        <StatementLine
          title="Entry"
          amount="Amount"
          balance="Balance"
          widths={widths}
          tone="secondText"
        />
      </Panel>
      <Panel accessible style={[row, joinedAbove, joinedBelow]}>
        <StatementLine
          title="Opening balance"
          amount=""
          balance={markAdvance(openingMinor, money.plain)}
          widths={widths}
        />
        {period && (
          <AppText variant="small" tone="secondText">
            {formatDay(period.from)}
          </AppText>
        )}
      </Panel>
      {rows.length === 0 && (
        <Panel style={joinedAbove}>
          <AppText variant="detail" tone="secondText" centered>
            {NO_TRANSACTIONS}
          </AppText>
        </Panel>
      )}
    </View>
  );
}
