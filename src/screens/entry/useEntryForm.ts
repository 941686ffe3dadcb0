import { useState } from 'react';
import { findEntry } from '../../domain/changes';
import { currentDay } from '../../domain/days';
import {
  checkEntry,
  latestEntryDate,
  type EntryValues,
} from '../../domain/entryRules';
import type {
  Entry,
  EntryDraft,
  EntryType,
  Ledger,
} from '../../domain/records';
import { nameEntry } from '../../domain/wording';
import { useRecordForm, type FormControl } from '../../hooks/useRecordForm';
import { useMarkInLedger } from '../../navigation/useMarkInLedger';
import { showSuccess, showWithUndo } from '../../services/toasts';
import { useMoney, useStoreDispatch } from '../../state/hooks';
import { addEntries, editEntry } from '../../state/thunks/changes';
import { blankValues, valuesOf } from './entryValues';

export interface EntryTarget {
  ledger: Ledger;
  type: EntryType;
  entryId?: string;
}

export interface EntryForm {
  control: FormControl<EntryValues>;
  values: EntryValues;
  /** What saving would store, were the values valid. */
  drafts: EntryDraft[];
  ledger: Ledger;
  /** The entry being edited, as it was when the form opened. */
  stored: Entry | undefined;
  hasChanges: boolean;
  isSaving: boolean;
  isClosing: () => boolean;
  fill: (name: 'amount' | 'paid' | 'note', text: string) => void;
  save: () => void;
  saveAndAddAnother: () => void;
  close: () => void;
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
    (typed: EntryValues) =>
      checkEntry(typed, money, latestEntryDate(currentDay(), stored?.date)),
  );
  const values = form.watch();

  async function editAndClose([draft]: EntryDraft[]): Promise<void> {
    await dispatch(editEntry(draft));
    markInLedger(draft.id);
    showWithUndo(`Saved the ${nameEntry(draft, money)}`);
    close();
  }

  async function addAndClose(drafts: EntryDraft[]): Promise<void> {
    await dispatch(addEntries(drafts));
    markInLedger(drafts[0].id);
    close();
  }

  /** Clears first, so that no digit of the next bill is lost to a slow write. */
  async function addAndClear(drafts: EntryDraft[]): Promise<void> {
    const typed = form.getValues();
    form.reset(blankValues(vendorId, typed.type, typed.date), {
      keepFieldsRef: true,
    });
    form.setFocus('amount');
    try {
      await dispatch(addEntries(drafts));
    } catch (error) {
      form.reset(typed, { keepFieldsRef: true, keepDefaultValues: true });
      throw error;
    }
    markInLedger(drafts[0].id);
    showSuccess(`Saved the ${nameEntry(drafts[0], money)}`);
  }

  return {
    control: form.control,
    values,
    drafts: checkEntry(values, money, values.date).draft,
    ledger,
    stored,
    hasChanges: form.formState.isDirty,
    isSaving,
    isClosing,
    fill: (name, text) =>
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true }),
    save: () => submit(stored ? editAndClose : addAndClose),
    saveAndAddAnother: () => submit(addAndClear),
    close,
  };
}
