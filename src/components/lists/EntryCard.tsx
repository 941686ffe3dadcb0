import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { formatDay } from '../../domain/days';
import type { Entry } from '../../domain/records';
import {
  describeBalance,
  describeDetails,
  describeEntry,
  TYPE_LABELS,
} from '../../domain/wording';
import { useMoney } from '../../state/hooks';
import { radius, space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { TINTS, TYPE_TONES } from '../../theme/tones';
import { WrapRow } from '../layout/WrapRow';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { TappableCard } from './TappableCard';

interface EntryCardProps {
  entry: Entry;
  onPress: () => void;
  /** Shown in search results. */
  vendorName?: string;
  /** Shown in a ledger. */
  runningBalanceMinor?: number;
  isMarked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EntryCard({
  entry,
  onPress,
  vendorName,
  runningBalanceMinor,
  isMarked,
  style,
}: EntryCardProps): ReactNode {
  const { palette } = useAppTheme();
  const money = useMoney();
  const tone = TYPE_TONES[entry.type];
  const type = TYPE_LABELS[entry.type];
  const day = formatDay(entry.date);
  const amount = money.withSymbol(entry.amountMinor);
  const details = describeDetails(entry);
  const balance =
    runningBalanceMinor === undefined
      ? ''
      : describeBalance(runningBalanceMinor, money);
  const sentence = [vendorName, describeEntry(entry, money), balance]
    .filter(Boolean)
    .join(', ');

  return (
    <TappableCard
      label={sentence}
      isMarked={isMarked}
      onPress={onPress}
      style={style}
      contentStyle={styles.content}
    >
      {vendorName !== undefined && (
        <AppText variant="subtitle">{vendorName}</AppText>
      )}
      <WrapRow of="ends" style={styles.line}>
        <AppText
          variant="badge"
          tone={tone}
          style={[styles.badge, { backgroundColor: palette[TINTS[tone]] }]}
        >
          {type}
        </AppText>
        <AppText variant="small" tone="secondText" style={styles.day}>
          {day}
        </AppText>
        <AmountText variant="strong" tone={tone} style={styles.figure}>
          {amount}
        </AmountText>
      </WrapRow>
      {(details !== '' || balance !== '') && (
        <WrapRow of="ends" style={styles.line}>
          <AppText variant="detail">{details}</AppText>
          <AppText variant="small" tone="secondText" style={styles.figure}>
            {balance}
          </AppText>
        </WrapRow>
      )}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 56,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
  },
  line: { columnGap: space.sm, rowGap: 0 },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  day: { flexGrow: 1 },
  figure: { marginStart: 'auto', textAlign: 'right' },
});
