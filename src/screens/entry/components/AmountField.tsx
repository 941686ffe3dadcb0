import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { effectOf, surroundingsOf } from '../../../domain/entryEffect';
import { latestPurchaseOf } from '../../../domain/entryOrder';
import { toFieldText } from '../../../domain/money';
import type { Entry } from '../../../domain/records';
import { describeBalance } from '../../../domain/wording';
import { useRoomForHint } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { maxScaleOf, textStyles } from '../../../theme/textStyles';
import { balanceTone } from '../../../theme/tones';
import type { EntryForm } from '../useEntryForm';
import { MoneyField, type Shortcut } from './MoneyField';

// In characters. A longer amount is set smaller, to fit beside its shortcut.
const LONGEST_LARGE_AMOUNT = 8;
const LONG_HINT = 78;

/** The amount, with how it was understood and the balance that saving would give. */
export function AmountField({ form }: { form: EntryForm }): ReactNode {
  const { control, values, drafts, ledger, stored, fill } = form;
  const money = useMoney();
  const { id, date } = values;
  const around = useMemo(
    () => surroundingsOf(ledger, { id, date }, stored),
    [ledger, id, date, stored],
  );
  const { lead, balanceMinor } = effectOf(drafts, around, money);

  const lastPurchase = useMemo(
    () => (stored ? undefined : latestPurchaseOf(ledger)),
    [ledger, stored],
  );

  function repeat({ amountMinor, note }: Entry): void {
    fill('amount', toFieldText(amountMinor, money));
    if (values.note.trim() === '') {
      fill('note', note ?? '');
    }
  }

  function findShortcut(): Shortcut | undefined {
    if (values.type === 'payment' && around.owedBeforeMinor > 0) {
      const owed = toFieldText(around.owedBeforeMinor, money);
      return { label: 'Pay in full', onPress: () => fill('amount', owed) };
    }
    if (
      values.type === 'purchase' &&
      lastPurchase &&
      values.amount.trim() === ''
    ) {
      return { label: 'Same as last', onPress: () => repeat(lastPurchase) };
    }
    return undefined;
  }

  return (
    <MoneyField
      control={control}
      name="amount"
      label="Amount"
      autoFocus={!stored}
      maxFontSizeMultiplier={maxScaleOf('figure')}
      style={[
        styles.amount,
        values.amount.length > LONGEST_LARGE_AMOUNT && textStyles.strong,
      ]}
      shortcut={findShortcut()}
      hintHeight={useRoomForHint(LONG_HINT)}
      hint={
        <AppText variant="small" tone="secondText">
          {lead}:{' '}
          <AppText variant="emphasis" tone={balanceTone(balanceMinor)}>
            {describeBalance(balanceMinor, money)}
          </AppText>
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: { ...textStyles.figure, height: 52, paddingVertical: 0 },
});
