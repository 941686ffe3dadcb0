import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { cardSlices } from '../../../components/lists/cardSlices';
import { TappableCard } from '../../../components/lists/TappableCard';
import { AppText } from '../../../components/ui/AppText';
import type { LedgerRow } from '../../../domain/balances';
import { formatDay } from '../../../domain/days';
import { onOneLine } from '../../../domain/text';
import {
  describeEntry,
  markAdvance,
  TYPE_LABELS,
} from '../../../domain/wording';
import { useOpenEntry } from '../../../navigation/useOpenScreen';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { TYPE_TONES } from '../../../theme/tones';
import type { ColumnWidths } from '../useColumnWidths';
import { StatementLine } from './StatementLine';

interface StatementEntryProps extends LedgerRow {
  widths: ColumnWidths;
  isLast: boolean;
  disabled: boolean;
}

export function StatementEntry({
  entry,
  runningBalanceMinor,
  widths,
  isLast,
  disabled,
}: StatementEntryProps): ReactNode {
  const money = useMoney();
  const openEntry = useOpenEntry();
  const { note, reference } = entry;
  const type = TYPE_LABELS[entry.type];
  const day = formatDay(entry.date);
  const balance = markAdvance(runningBalanceMinor, money.plain);
  return (
    <TappableCard
      label={`${describeEntry(entry, money)}, balance ${balance}`}
      disabled={disabled}
      onPress={() => openEntry(entry)}
      style={[cardSlices.joinedAbove, !isLast && cardSlices.joinedBelow]}
      contentStyle={cardSlices.row}
    >
      <StatementLine
        title={note ? onOneLine(note) : type}
        amount={money.plain(entry.amountMinor)}
        amountTone={TYPE_TONES[entry.type]}
        balance={balance}
        widths={widths}
      />
      {/* As a text of its own, a reference moves to the next line whole. */}
      <WrapRow of="words" style={styles.details}>
        <AppText variant="small" tone="secondText">
          {note ? `${day} · ${type}` : day}
        </AppText>
        {reference !== null && (
          <AppText variant="small">{onOneLine(reference)}</AppText>
        )}
      </WrapRow>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: space.sm },
});
