import moment from 'moment';
import { dayOf, noonOf } from './days';
import { foldName } from './folding';
import type { Day, Entry, EntryDraft, Ledger } from './records';

/** The first other purchase with this reference: is a bill being entered twice? */
export function findRepeatedBill(
  { entries }: Ledger,
  entryId: string,
  reference: string,
): Entry | undefined {
  const wanted = foldName(reference);
  if (wanted === '') {
    return undefined;
  }
  return entries.find(
    entry =>
      entry.type === 'purchase' &&
      entry.id !== entryId &&
      foldName(entry.reference ?? '') === wanted,
  );
}

/** Whether another entry has this one's type, amount and date. */
export function hasTwin({ entries }: Ledger, draft: EntryDraft): boolean {
  return entries.some(
    ({ id, type, amountMinor, date }) =>
      amountMinor === draft.amountMinor &&
      date === draft.date &&
      type === draft.type &&
      id !== draft.id,
  );
}

export function isOverAYearAgo(day: Day, today: Day): boolean {
  return day < dayOf(moment(noonOf(today)).subtract(1, 'year').toDate());
}
