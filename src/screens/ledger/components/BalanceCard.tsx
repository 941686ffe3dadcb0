import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { BalanceFigure } from '../../../components/ui/BalanceFigure';
import { Pill } from '../../../components/ui/Pill';
import type { LedgerListing } from '../../../domain/ledgerFilter';
import type { Ledger } from '../../../domain/records';
import { describeBalance } from '../../../domain/wording';
import { useIsCramped } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { cachedStandingOf } from '../../../state/selectors/vendors';
import { radius, space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';
import { ListedTotals } from './ListedTotals';

interface BalanceCardProps {
  ledger: Ledger;
  listing: LedgerListing;
  onStatement: () => void;
}

const SHORTCUT_WIDTH = 110;

/** The all-time balance, which no filter changes, over the totals. */
export function BalanceCard({
  ledger,
  listing,
  onStatement,
}: BalanceCardProps): ReactNode {
  const { palette } = useAppTheme();
  const money = useMoney();
  const { balanceMinor } = cachedStandingOf(ledger);
  // In very large text the totals scroll with the rows, and the menu leads to the statement.
  const isCramped = useIsCramped();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < 360;

  return (
    <View
      style={[
        styles.card,
        isNarrow && styles.wider,
        { backgroundColor: palette.card },
      ]}
    >
      <WrapRow of="ends" style={isCramped ? styles.alone : styles.withShortcut}>
        <WrapRow
          accessible
          aria-label={`Balance: ${describeBalance(balanceMinor, money)}`}
          of="words"
          style={styles.balance}
        >
          <BalanceFigure
            balanceMinor={balanceMinor}
            variant="title"
            isOneLine
            besideWidth={isCramped ? 0 : SHORTCUT_WIDTH * fontScale}
          />
        </WrapRow>
        {!isCramped && (
          <Pill
            label="Statement"
            icon={isNarrow ? undefined : 'file-document-outline'}
            compact
            onPress={onStatement}
          />
        )}
      </WrapRow>
      {!isCramped && <ListedTotals listing={listing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.tile,
  },
  wider: { marginHorizontal: space.sm },
  alone: { paddingTop: space.xs, marginBottom: -space.xs },
  withShortcut: {
    flexWrap: 'nowrap',
    columnGap: space.xs,
    marginBottom: -space.xs - 2,
  },
  balance: { flexShrink: 1, paddingVertical: space.xs },
});
