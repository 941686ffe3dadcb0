import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AppText } from '../../../components/ui/AppText';
import type { Totals } from '../../../domain/balances';
import { formatMonth } from '../../../domain/days';
import type { Day } from '../../../domain/records';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';

interface MonthHeadingProps {
  /** Any day of the month. */
  day: Day;
  totals: Totals;
}

export function MonthHeading({ day, totals }: MonthHeadingProps): ReactNode {
  const { withSymbol } = useMoney();
  return (
    <WrapRow of="ends" style={styles.heading}>
      <AppText role="heading" variant="label">
        {formatMonth(day)}
      </AppText>
      <AppText variant="small" tone="secondText">
        Bought {withSymbol(totals.purchase)} · Paid&nbsp;
        {withSymbol(totals.payment)}
      </AppText>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  heading: {
    columnGap: space.sm,
    rowGap: 0,
    paddingTop: space.md,
    paddingBottom: space.xs + 2,
  },
});
