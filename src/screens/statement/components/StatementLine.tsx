import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { AmountText } from '../../../components/ui/AmountText';
import { AppText } from '../../../components/ui/AppText';
import { useScaledBasis } from '../../../hooks/textSize';
import { space } from '../../../theme/sizes';
import type { Tone } from '../../../theme/tones';
import type { ColumnWidths } from '../useColumnWidths';

interface StatementLineProps {
  title: string;
  amount: string;
  balance: string;
  widths: ColumnWidths;
  tone?: Tone;
  amountTone?: Tone;
}

/** One line of the statement's three columns. */
export function StatementLine({
  title,
  amount,
  balance,
  widths,
  tone,
  amountTone = tone,
}: StatementLineProps): ReactNode {
  const roomForWords = useScaledBasis(80);
  return (
    <WrapRow of="ends" style={styles.line}>
      <AppText variant="detail" tone={tone} style={roomForWords}>
        {title}
      </AppText>
      <WrapRow of="pills" style={styles.figures}>
        <AmountText
          variant="detail"
          tone={amountTone}
          style={[styles.figure, { width: widths.amount }]}
        >
          {amount}
        </AmountText>
        <AmountText
          variant="label"
          tone={tone}
          style={[styles.figure, { width: widths.balance }]}
        >
          {balance}
        </AmountText>
      </WrapRow>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', columnGap: space.sm, rowGap: 2 },
  figures: {
    maxWidth: '100%',
    marginStart: 'auto',
    justifyContent: 'flex-end',
  },
  figure: { textAlign: 'right' },
});
