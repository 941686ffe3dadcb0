import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CURRENCIES } from '../../domain/currencies';
import type { SettingsDraft } from '../../domain/records';
import type { FormControl } from '../../hooks/useRecordForm';
import { PickerField } from './PickerField';
import { TextField } from './TextField';

export function BusinessFields({
  control,
}: {
  control: FormControl<SettingsDraft>;
}): ReactNode {
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <>
      <TextField
        control={control}
        name="businessName"
        label="Business name"
        hint="Shown on your statements"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <PickerField
        label="Currency"
        choices={CURRENCIES}
        value={currency.value}
        onChange={currency.onChange}
      />
    </>
  );
}
