import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  ChoicePills,
  type Choice,
} from '../../../components/forms/ChoicePills';
import { TextField } from '../../../components/forms/TextField';
import { checkOpeningAmount } from '../../../domain/amountRules';
import type { VendorValues } from '../../../domain/formRules';
import type { FormControl } from '../../../hooks/useRecordForm';
import { useMoney } from '../../../state/hooks';

const SIDES: Choice<VendorValues['openingSide']>[] = [
  { value: 'iOwe', label: 'I owe' },
  { value: 'theyOwe', label: 'They owe me' },
];

export function OpeningBalanceFields({
  control,
}: {
  control: FormControl<VendorValues>;
}): ReactNode {
  const money = useMoney();
  const { field: side } = useController({ control, name: 'openingSide' });
  const minor = checkOpeningAmount(
    useWatch({ control, name: 'openingAmount' }),
    money,
  ).value;
  const who = side.value === 'iOwe' ? 'You owe' : 'They owe you';

  return (
    <>
      <TextField
        control={control}
        name="openingAmount"
        label="Opening balance"
        optional
        hint={
          minor > 0
            ? `${who} ${money.withSymbol(minor)} before the first entry`
            : 'What is owed before the first entry'
        }
        placeholder={money.plain(0)}
        keyboardType="decimal-pad"
      />
      <ChoicePills
        choices={SIDES}
        value={side.value}
        onChange={side.onChange}
      />
    </>
  );
}
