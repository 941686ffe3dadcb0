import { useMemo, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Pill } from '../../../components/ui/Pill';
import { checkEntryAmount } from '../../../domain/amountRules';
import { balanceAfter, balanceWithout } from '../../../domain/balances';
import type { EntryValues } from '../../../domain/formRules';
import { toFieldText } from '../../../domain/money';
import type { Ledger } from '../../../domain/records';
import { describeBalance } from '../../../domain/wording';
import { useScaledBasis } from '../../../hooks/textSize';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { maxScaleOf, textStyles } from '../../../theme/textStyles';
import { balanceTone } from '../../../theme/tones';

interface AmountFieldProps {
  form: UseFormReturn<EntryValues, unknown, unknown>;
  ledger: Ledger;
  autoFocus: boolean;
}

const DIGIT_WIDTH = 14;

/** The amount, with how it was understood and the balance that saving would give. */
export function AmountField({
  form,
  ledger,
  autoFocus,
}: AmountFieldProps): ReactNode {
  const money = useMoney();
  const [id, type, typed] = useWatch({
    control: form.control,
    name: ['id', 'type', 'amount'],
  });
  const owedWithout = useMemo(() => balanceWithout(ledger, id), [ledger, id]);
  // "Pay in full" moves under a long amount, and never covers it.
  const roomForDigits = useScaledBasis(
    typed.length * DIGIT_WIDTH + 2 * space.md,
  );

  const amount = checkEntryAmount(typed, money, type);
  const lead = amount.error
    ? `Without this ${type}`
    : `After this ${money.withSymbol(amount.value)} ${type}`;
  const balanceMinor = amount.error
    ? owedWithout
    : balanceAfter(owedWithout, { type, amountMinor: amount.value });

  function payInFull(): void {
    form.setValue('amount', toFieldText(owedWithout, money), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <TextField
      control={form.control}
      name="amount"
      label="Amount"
      autoFocus={autoFocus}
      keyboardType="decimal-pad"
      maxFontSizeMultiplier={maxScaleOf('figure')}
      placeholder={money.plain(0)}
      style={[styles.amount, roomForDigits]}
      hint={
        <>
          {lead}:{' '}
          <AppText variant="emphasis" tone={balanceTone(balanceMinor)}>
            {describeBalance(balanceMinor, money)}
          </AppText>
        </>
      }
      accessory={
        type === 'payment' &&
        owedWithout > 0 && (
          <View style={styles.payInFull}>
            <Pill label="Pay in full" onPress={payInFull} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: textStyles.figure,
  payInFull: { marginStart: 'auto', paddingHorizontal: space.sm },
});
