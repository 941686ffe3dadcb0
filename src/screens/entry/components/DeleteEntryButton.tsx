import { useState, type ReactNode } from 'react';
import { DeleteDialog } from '../../../components/modals/DeleteDialog';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { Entry } from '../../../domain/records';
import { nameEntry } from '../../../domain/wording';
import { useMoney } from '../../../state/hooks';

interface DeleteEntryButtonProps {
  entry: Entry;
  onDelete: () => Promise<void>;
}

export function DeleteEntryButton({
  entry,
  onDelete,
}: DeleteEntryButtonProps): ReactNode {
  const money = useMoney();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        label="Delete"
        accent="red"
        outlined
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DeleteDialog
          question={`Delete the ${nameEntry(entry, money)}?`}
          onDelete={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
