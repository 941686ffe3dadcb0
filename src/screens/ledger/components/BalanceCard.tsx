import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { BalanceFigure } from '../../../components/ui/BalanceFigure';
import { Pill } from '../../../components/ui/Pill';
import { balanceOf } from '../../../domain/balances';
import type { Ledger } from '../../../domain/records';
import { describeBalance } from '../../../domain/wording';
import { useIsCramped } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { radius, space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';

interface BalanceCardProps {
  ledger: Ledger;
  onStatement: () => void;
}

/** The all-time balance, which no filter changes. */
export function BalanceCard({
  ledger,
  onStatement,
}: BalanceCardProps): ReactNode {
  const { palette } = useAppTheme();
  const money = useMoney();
  const balanceMinor = balanceOf(ledger);
  // The menu leads to the statement too.
  const hasShortcut = !useIsCramped();

  return (
    <WrapRow of="ends" style={[styles.card, { backgroundColor: palette.card }]}>
      <View
        accessible
        aria-label={`Balance: ${describeBalance(balanceMinor, money)}`}
        style={styles.balance}
      >
        <BalanceFigure balanceMinor={balanceMinor} variant="figure" />
      </View>
      {hasShortcut && (
        <Pill
          label="Statement"
          icon="file-document-outline"
          onPress={onStatement}
        />
      )}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    columnGap: space.xs,
    borderRadius: radius.tile,
  },
  balance: { maxWidth: '100%', gap: 2 },
});
