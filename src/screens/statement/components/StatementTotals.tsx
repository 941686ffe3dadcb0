import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../components/ui/AppText';
import { FigureLine } from '../../../components/ui/FigureLine';
import { Panel } from '../../../components/ui/Panel';
import { ENTRY_TYPES } from '../../../domain/records';
import { describeCoverage, type Statement } from '../../../domain/statement';
import { isolate } from '../../../domain/text';
import { markAdvance, TOTAL_LABELS } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';

export function StatementTotals({
  statement,
}: {
  statement: Statement;
}): ReactNode {
  const { withSymbol } = useMoney();
  const { businessName, vendorName, openingMinor, totals, closingMinor } =
    statement;
  return (
    <Panel style={styles.card}>
      <View style={styles.names}>
        <AppText variant="title">{businessName}</AppText>
        <AppText variant="detail">Account with {isolate(vendorName)}</AppText>
        <AppText variant="small" tone="secondText">
          {describeCoverage(statement)}
        </AppText>
      </View>
      <FigureLine
        label="Opening balance"
        figure={markAdvance(openingMinor, withSymbol)}
      />
      {ENTRY_TYPES.map(type => (
        <FigureLine
          key={type}
          label={`Total ${TOTAL_LABELS[type].toLowerCase()}`}
          figure={withSymbol(totals[type])}
        />
      ))}
      <Divider bold />
      <FigureLine
        isResult
        label="Closing balance"
        figure={markAdvance(closingMinor, withSymbol)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  names: { gap: 2, paddingBottom: space.xs },
});
