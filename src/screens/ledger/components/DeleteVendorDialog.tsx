import type { ReactNode } from 'react';
import { DeleteDialog } from '../../../components/modals/DeleteDialog';
import { balanceOf } from '../../../domain/balances';
import type { Ledger } from '../../../domain/records';
import { isolate } from '../../../domain/text';
import { countOfEntries, describeBalance } from '../../../domain/wording';
import { showWithUndo } from '../../../services/toasts';
import { useMoney, useStoreDispatch } from '../../../state/hooks';
import { deleteVendor } from '../../../state/thunks/changes';

interface DeleteVendorDialogProps {
  ledger: Ledger;
  onClose: () => void;
}

export function DeleteVendorDialog({
  ledger,
  onClose,
}: DeleteVendorDialogProps): ReactNode {
  const dispatch = useStoreDispatch();
  const { vendor, entries } = ledger;
  const balance = describeBalance(balanceOf(ledger), useMoney());
  const andEntries =
    entries.length > 0 ? ` and its ${countOfEntries(entries.length)}` : '';

  async function remove(): Promise<void> {
    await dispatch(deleteVendor(vendor.id));
    showWithUndo('Vendor deleted');
  }

  return (
    <DeleteDialog
      question={`Delete ${isolate(vendor.name)}${andEntries}?`}
      message={`Its balance goes too: ${balance}.`}
      onDelete={remove}
      onClose={onClose}
    />
  );
}
