import type { ReactNode } from 'react';
import { FieldAlert } from '../../../components/forms/FieldAlert';
import { hasTwin } from '../../../domain/likelySlips';
import { nameEntry } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';
import type { EntryForm } from '../useEntryForm';

export function TwinNotice({ form }: { form: EntryForm }): ReactNode {
  const money = useMoney();
  const repeated = form.drafts.find(draft => hasTwin(form.ledger, draft));
  return (
    repeated && (
      <FieldAlert
        kind="caution"
        message={`There is already a ${nameEntry(repeated, money)}. You can still save.`}
      />
    )
  );
}
