import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { findEntry } from '../../domain/changes';
import { currentDay } from '../../domain/days';
import { latestEntryDate } from '../../domain/fieldRules';
import { checkEntry, type EntryValues } from '../../domain/formRules';
import { toFieldText, type MoneyFormat } from '../../domain/money';
import type {
  Day,
  Entry,
  EntryDraft,
  EntryType,
  Ledger,
} from '../../domain/records';
import { nameEntry } from '../../domain/wording';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useMarkInLedger } from '../../navigation/useMarkInLedger';
import { showSuccess, showWithUndo } from '../../services/toasts';
import { useMoney, useStoreDispatch } from '../../state/hooks';
import { addEntries, deleteEntry, editEntry } from '../../state/thunks/changes';

export interface EntryTarget {
  ledger: Ledger;
  type: EntryType;
  entryId?: string;
}

interface EntryForm {
  form: UseFormReturn<EntryValues, unknown, unknown>;
  /** The entry being edited, as it was when the form opened. */
  stored: Entry | undefined;
  isSaving: boolean;
  isClosing: () => boolean;
  save: () => void;
  saveAndAddAnother: () => void;
  remove: (entry: Entry) => Promise<void>;
}

function blankValues(
  vendorId: string,
  type: EntryType,
  date: Day,
): EntryValues {
  return {
    id: uuid(),
    vendorId,
    type,
    date,
    amount: '',
    note: '',
    reference: '',
  };
}

function valuesOf(entry: Entry, money: MoneyFormat): EntryValues {
  return {
    id: entry.id,
    vendorId: entry.vendorId,
    type: entry.type,
    date: entry.date,
    amount: toFieldText(entry.amountMinor, money),
    note: entry.note ?? '',
    reference: entry.reference ?? '',
  };
}

export function useEntryForm({
  ledger,
  type,
  entryId,
}: EntryTarget): EntryForm {
  const dispatch = useStoreDispatch();
  const money = useMoney();
  const markInLedger = useMarkInLedger();
  const vendorId = ledger.vendor.id;
  const [stored] = useState(() =>
    entryId ? findEntry(ledger, entryId) : undefined,
  );
  const { form, isSaving, isClosing, submit, close } = useRecordForm(
    () =>
      stored
        ? valuesOf(stored, money)
        : blankValues(vendorId, type, currentDay()),
    (values: EntryValues) =>
      checkEntry(values, money, latestEntryDate(currentDay(), stored?.date)),
  );

  async function store(draft: EntryDraft): Promise<void> {
    await dispatch(stored ? editEntry(draft) : addEntries([draft]));
    markInLedger(draft.id);
  }

  async function storeAndClose(draft: EntryDraft): Promise<void> {
    await store(draft);
    if (stored) {
      showWithUndo(`Saved the ${nameEntry(draft, money)}`);
    }
    close();
  }

  /** Clears first, so that no digit of the next bill is lost to a slow write. */
  async function storeAndClear(draft: EntryDraft): Promise<void> {
    const typed = form.getValues();
    form.reset(blankValues(vendorId, draft.type, draft.date), {
      keepFieldsRef: true,
    });
    form.setFocus('amount');
    try {
      await store(draft);
    } catch (error) {
      form.reset(typed, { keepFieldsRef: true, keepDefaultValues: true });
      throw error;
    }
    showSuccess(`Saved the ${nameEntry(draft, money)}`);
  }

  async function remove(entry: Entry): Promise<void> {
    await dispatch(deleteEntry(entry));
    showWithUndo('Entry deleted');
    close();
  }

  return {
    form,
    stored,
    isSaving,
    isClosing,
    save: () => submit(storeAndClose),
    saveAndAddAnother: () => submit(storeAndClear),
    remove,
  };
}
