import { checkEntryAmount, checkPaidAmount } from './amountRules';
import { dayAfter } from './days';
import { checkOptionalText } from './fieldRules';
import type { FormCheck } from './formRules';
import { MAX_LENGTH } from './limits';
import type { MoneyFormat } from './money';
import type { Day, EntryDraft, EntryType } from './records';

export interface EntryValues {
  id: string;
  vendorId: string;
  type: EntryType;
  amount: string;
  date: Day;
  note: string;
  reference: string;
  /** What was paid on the spot for a new purchase, and that payment's id. */
  paid: string;
  paymentId: string;
}

/** Tomorrow, or an entry's own later date if the clock has been set back. */
export function latestEntryDate(today: Day, storedDate?: Day): Day {
  const tomorrow = dayAfter(today);
  return storedDate && storedDate > tomorrow ? storedDate : tomorrow;
}

/** The drafts are the entry and then, if it was paid on the spot, its payment. */
export function checkEntry(
  values: EntryValues,
  money: MoneyFormat,
  latestDate: Day,
): FormCheck<EntryValues, EntryDraft[]> {
  const { id, vendorId, type, date } = values;
  const amount = checkEntryAmount(values.amount, money, type);
  const paid = checkPaidAmount(type === 'purchase' ? values.paid : '', money);
  const note = checkOptionalText(values.note, MAX_LENGTH.note);
  const reference = checkOptionalText(values.reference, MAX_LENGTH.reference);

  const entry: EntryDraft = {
    id,
    vendorId,
    type,
    amountMinor: amount.value,
    date,
    note: note.value,
    reference: reference.value,
  };
  const payment: EntryDraft = {
    ...entry,
    id: values.paymentId,
    type: 'payment',
    amountMinor: paid.value,
    note: null,
  };

  return {
    draft: paid.value > 0 ? [entry, payment] : [entry],
    errors: {
      amount: amount.error,
      date:
        date > latestDate ? 'Pick a date no later than tomorrow' : undefined,
      paid: paid.error,
      note: note.error,
      reference: reference.error,
    },
  };
}
