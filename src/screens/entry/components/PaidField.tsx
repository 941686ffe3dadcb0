import type { ReactNode } from 'react';
import type { EntryForm } from '../useEntryForm';
import { MoneyField } from './MoneyField';

export function PaidField({ form }: { form: EntryForm }): ReactNode {
  const { control, values, fill } = form;
  const allOfIt = {
    label: 'All of it',
    onPress: () => fill('paid', values.amount),
  };
  return (
    <MoneyField
      control={control}
      name="paid"
      label="Paid on the spot"
      optional
      shortcut={allOfIt}
    />
  );
}
