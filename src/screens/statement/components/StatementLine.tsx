import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import type { LedgerRow } from '../../../domain/balances';
import { formatDay } from '../../../domain/days';
import {
  describeDetails,
  markAdvance,
  TYPE_LABELS,
} from '../../../domain/wording';
import { useScaledBasis } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';
import { TYPE_TONES, type Tone } from '../../../theme/tones';
import { CardSlice } from './CardSlice';

interface StatementLineProps {
  title: string;
  caption?: string;
  amount?: string;
  balance: string;
  tone?: Tone;
  amountTone?: Tone;
}

/** One line of the statement's three columns. */
export function StatementLine({
  title,
  caption,
  amount = '',
  balance,
  tone,
  amountTone = tone,
}: StatementLineProps): ReactNode {
  const { palette } = useAppTheme();
  const roomForWords = useScaledBasis(88);
  return (
    <WrapRow
      accessible
      of="ends"
      style={[styles.line, { borderColor: palette.border }]}
    >
      <View style={[styles.words, roomForWords]}>
        <AppText variant="detail" tone={tone}>
          {title}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" tone="secondText">
            {caption}
          </AppText>
        )}
      </View>
      <WrapRow of="pills" style={styles.figures}>
        <AmountText variant="detail" tone={amountTone}>
          {amount}
        </AmountText>
        <AmountText variant="label" tone={tone} style={styles.balance}>
          {balance}
        </AmountText>
      </WrapRow>
    </WrapRow>
  );
}

export function StatementEntry({
  entry,
  runningBalanceMinor,
}: LedgerRow): ReactNode {
  const money = useMoney();
  const details = describeDetails(entry);
  const type = TYPE_LABELS[entry.type];
  const day = formatDay(entry.date);
  return (
    <CardSlice part="middle">
      <StatementLine
        title={details || type}
        caption={details ? `${day} · ${type}` : day}
        amount={money.plain(entry.amountMinor)}
        amountTone={TYPE_TONES[entry.type]}
        balance={markAdvance(runningBalanceMinor, money.plain)}
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'flex-start',
    columnGap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  words: { gap: 2 },
  figures: {
    maxWidth: '100%',
    marginStart: 'auto',
    justifyContent: 'flex-end',
  },
  balance: { minWidth: 80, textAlign: 'right' },
});
