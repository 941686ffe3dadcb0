import { useState, type ReactNode } from 'react';
import { DeleteDialog } from '../../../components/modals/DeleteDialog';
import { ActionButton } from '../../../components/ui/ActionButton';
import type { Entry } from '../../../domain/records';
import { nameEntry } from '../../../domain/wording';
import { showWithUndo } from '../../../services/toasts';
import { useMoney, useStoreDispatch } from '../../../state/hooks';
import { deleteEntry } from '../../../state/thunks/changes';

interface DeleteEntryButtonProps {
  entry: Entry;
  onDeleted: () => void;
}

export function DeleteEntryButton({
  entry,
  onDeleted,
}: DeleteEntryButtonProps): ReactNode {
  const dispatch = useStoreDispatch();
  const money = useMoney();
  const [isAsking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    await dispatch(deleteEntry(entry));
    showWithUndo('Entry deleted');
    onDeleted();
  }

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
          onDelete={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
