import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import { ENTRY_TYPES } from '../../../domain/records';
import { NO_TRANSACTIONS, type Statement } from '../../../domain/statement';
import { markAdvance, TOTAL_LABELS } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { CardSlice } from './CardSlice';

function Total({
  label,
  amount,
}: {
  label: string;
  amount: string;
}): ReactNode {
  return (
    <WrapRow accessible aria-label={`${label} ${amount}`} of="ends">
      <AppText variant="detail" tone="secondText">
        {label}
      </AppText>
      <AmountText variant="label" style={styles.amount}>
        {amount}
      </AmountText>
    </WrapRow>
  );
}

export function StatementTotals({
  statement,
}: {
  statement: Statement;
}): ReactNode {
  const { withSymbol } = useMoney();
  return (
    <CardSlice part="bottom">
      {statement.rows.length === 0 && (
        <AppText
          variant="detail"
          tone="secondText"
          centered
          style={styles.none}
        >
          {NO_TRANSACTIONS}
        </AppText>
      )}
      <View style={styles.totals}>
        {ENTRY_TYPES.map(type => (
          <Total
            key={type}
            label={`Total ${TOTAL_LABELS[type].toLowerCase()}`}
            amount={withSymbol(statement.totals[type])}
          />
        ))}
        <Total
          label="Closing balance"
          amount={markAdvance(statement.closingMinor, withSymbol)}
        />
      </View>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  none: { paddingTop: space.xl, paddingBottom: space.sm },
  totals: { gap: space.sm, paddingTop: space.md },
  amount: { marginStart: 'auto' },
});
