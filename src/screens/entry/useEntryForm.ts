import { useEffect, useState } from 'react';
import { findEntry } from '../../domain/changes';
import { currentDay } from '../../domain/days';
import {
  checkEntry,
  latestEntryDate,
  type EntryValues,
} from '../../domain/entryRules';
import type { FormCheck } from '../../domain/formRules';
import type {
  Entry,
  EntryDraft,
  EntryType,
  Ledger,
} from '../../domain/records';
import { isolate } from '../../domain/text';
import { describeSaved } from '../../domain/wording';
import { useRecordForm, type FormControl } from '../../hooks/useRecordForm';
import { useMarkInLedger } from '../../navigation/useMarkInLedger';
import { showWithUndo } from '../../services/toasts';
import { useLedger, useMoney, useStoreDispatch } from '../../state/hooks';
import { undo } from '../../state/slices/undo';
import { editEntry } from '../../state/thunks/changes';
import { blankValues, valuesOf } from './entryValues';
import { useAdding } from './useAdding';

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
  /** The ledger that saving would put it in. */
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
  const check = (typed: EntryValues): FormCheck<EntryValues, EntryDraft[]> =>
    checkEntry(typed, money, latestEntryDate(currentDay(), stored?.date));
  const recordForm = useRecordForm(
    () =>
      stored
        ? valuesOf(stored, money)
        : blankValues(vendorId, type, currentDay()),
    check,
  );
  const { form, isSaving, isClosing, submit, close } = recordForm;
  const adding = useAdding(recordForm);
  const values = form.watch();
  const chosenLedger = useLedger(values.vendorId) ?? ledger;

  useEffect(() => {
    if (entryId) {
      dispatch(undo.actions.entryOpened(entryId));
    }
  }, [dispatch, entryId]);

  async function editAndClose([draft]: EntryDraft[]): Promise<void> {
    await dispatch(editEntry(draft));
    markInLedger(draft.id);
    showWithUndo(
      draft.vendorId === vendorId
        ? describeSaved(draft, money)
        : `Moved to ${isolate(chosenLedger.vendor.name)}`,
    );
    close();
  }

  return {
    control: form.control,
    values,
    drafts: check(values).draft,
    ledger: chosenLedger,
    stored,
    hasChanges: form.formState.isDirty,
    isSaving,
    isClosing,
    fill: (name, text) =>
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true }),
    save: stored ? () => submit(editAndClose) : adding.save,
    saveAndAddAnother: adding.saveAndAddAnother,
    close,
  };
}
