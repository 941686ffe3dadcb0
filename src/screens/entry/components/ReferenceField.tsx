import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '../../../components/forms/TextField';
import type { EntryValues } from '../../../domain/entryRules';
import { findRepeatedBill } from '../../../domain/likelySlips';
import type { Ledger } from '../../../domain/records';
import { nameEntry } from '../../../domain/wording';
import type { FormControl } from '../../../hooks/useRecordForm';
import { useMoney } from '../../../state/hooks';

interface ReferenceFieldProps {
  control: FormControl<EntryValues>;
  ledger: Ledger;
}

export function ReferenceField({
  control,
  ledger,
}: ReferenceFieldProps): ReactNode {
  const money = useMoney();
  const [id, type, reference] = useWatch({
    control,
    name: ['id', 'type', 'reference'],
  });
  const earlier =
    type === 'purchase' ? findRepeatedBill(ledger, id, reference) : undefined;
  return (
    <TextField
      control={control}
      name="reference"
      label="Reference number"
      optional
      placeholder="Bill, cheque or UPI number"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
      caution={
        earlier &&
        `The ${nameEntry(earlier, money)} already has this reference. You can still save.`
      }
    />
  );
}
