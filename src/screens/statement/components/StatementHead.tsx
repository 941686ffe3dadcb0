import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { formatDay } from '../../../domain/days';
import { describeCoverage, type Statement } from '../../../domain/statement';
import { markAdvance } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { CardSlice } from './CardSlice';
import { StatementLine } from './StatementLine';

export function StatementHead({
  statement,
}: {
  statement: Statement;
}): ReactNode {
  const money = useMoney();
  const { businessName, vendorName, period, openingMinor } = statement;
  return (
    <CardSlice part="top">
      <View style={styles.names}>
        <AppText variant="title">{businessName}</AppText>
        <AppText variant="detail">Account with {vendorName}</AppText>
        <AppText variant="small" tone="secondText">
          {describeCoverage(statement)}
        </AppText>
      </View>
      <StatementLine
        title="Entry"
        amount="Amount"
        balance="Balance"
        tone="secondText"
      />
      <StatementLine
        title="Opening balance"
        caption={period ? formatDay(period.from) : undefined}
        balance={markAdvance(openingMinor, money.plain)}
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  names: { gap: 2, paddingBottom: space.sm },
});
