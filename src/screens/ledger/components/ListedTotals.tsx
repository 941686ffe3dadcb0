import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import type { LedgerListing } from '../../../domain/ledgerFilter';
import { ENTRY_TYPES } from '../../../domain/records';
import { countOfEntries, TOTAL_LABELS } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';

/** The totals of the rows listed, under a rule that says when those are not all. */
export function ListedTotals({
  listing,
}: {
  listing: LedgerListing;
}): ReactNode {
  const { withSymbol } = useMoney();
  const { totals, rows, isWholeLedger } = listing;
  return (
    <View>
      <View style={styles.rule}>
        {!isWholeLedger && (
          <AppText variant="badge" style={styles.caption}>
            Totals of the {countOfEntries(rows.length)} shown
          </AppText>
        )}
        <Divider bold style={styles.line} />
      </View>
      <WrapRow of="ends" style={styles.totals}>
        {ENTRY_TYPES.map(type => (
          <WrapRow
            key={type}
            accessible
            aria-label={`${TOTAL_LABELS[type]} ${withSymbol(totals[type])}`}
            of="words"
          >
            <AppText variant="small" tone="secondText">
              {TOTAL_LABELS[type]}{' '}
            </AppText>
            <AmountText variant="label">{withSymbol(totals[type])}</AmountText>
          </WrapRow>
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as its caption, so that starting a search does not move the box.
  rule: {
    minHeight: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  caption: { flexShrink: 1 },
  line: { flex: 1 },
  totals: { columnGap: space.xs, rowGap: 2 },
});
