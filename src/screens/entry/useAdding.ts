import { useRef } from 'react';
import type { EntryValues } from '../../domain/entryRules';
import type { EntryDraft } from '../../domain/records';
import { describeSaved } from '../../domain/wording';
import type { RecordForm } from '../../hooks/useRecordForm';
import { useMarkInLedger } from '../../navigation/useMarkInLedger';
import { showSuccess } from '../../services/toasts';
import { useMoney, useStoreDispatch } from '../../state/hooks';
import { addEntries } from '../../state/thunks/changes';
import { blankValues, hasNoText } from './entryValues';

interface Adding {
  save: () => void;
  saveAndAddAnother: () => void;
}

/** The two buttons of a form for new entries. */
export function useAdding({
  form,
  submit,
  close,
}: RecordForm<EntryValues, EntryDraft[]>): Adding {
  const dispatch = useStoreDispatch();
  const money = useMoney();
  const markInLedger = useMarkInLedger();
  const hasSavedOne = useRef(false);
  // Bills that were typed during a write that failed. Each waits for the one before it.
  const waitingBills = useRef<EntryValues[]>([]);

  async function add(
    drafts: EntryDraft[],
    { paymentId }: EntryValues,
  ): Promise<void> {
    const [entry, payment] = drafts;
    await dispatch(addEntries(drafts, payment ? [] : [paymentId]));
    markInLedger(entry.id);
  }

  async function addAndClose(drafts: EntryDraft[]): Promise<void> {
    await add(drafts, form.getValues());
    close();
  }

  /** Clears first, so that no digit of the next bill is lost to a slow write. */
  async function addAndGoOn(drafts: EntryDraft[]): Promise<void> {
    const typed = form.getValues();
    form.reset(blankValues(typed.vendorId, typed.type, typed.date), {
      keepFieldsRef: true,
    });
    putBack(waitingBills.current.pop());
    form.setFocus('amount');
    try {
      await add(drafts, typed);
    } catch (error) {
      if (!hasNoText(form.getValues())) {
        waitingBills.current.push(form.getValues());
      }
      putBack(typed);
      throw error;
    }
    hasSavedOne.current = true;
    showSuccess(describeSaved(drafts[0], money));
  }

  function putBack(unsaved: EntryValues | undefined): void {
    if (unsaved) {
      form.reset(unsaved, { keepFieldsRef: true, keepDefaultValues: true });
    }
  }

  /** `ifAllSaved` runs when earlier bills are stored and no other is typed or waiting. */
  function saveOr(store: typeof addAndClose, ifAllSaved?: () => void): void {
    const isBlank = hasNoText(form.getValues());
    const hasWaitingBill = waitingBills.current.length > 0;
    if (isBlank && hasWaitingBill) {
      putBack(waitingBills.current.pop());
    } else if (isBlank && hasSavedOne.current) {
      ifAllSaved?.();
    } else {
      submit(hasWaitingBill ? addAndGoOn : store);
    }
  }

  return {
    save: () => saveOr(addAndClose, close),
    saveAndAddAnother: () => saveOr(addAndGoOn),
  };
}
