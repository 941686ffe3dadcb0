import { v4 as uuid } from 'uuid';
import type { EntryValues } from '../../domain/entryRules';
import { toFieldText, type MoneyFormat } from '../../domain/money';
import type { Day, Entry, EntryType } from '../../domain/records';

export function blankValues(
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
    paid: '',
    paymentId: uuid(),
  };
}

export function valuesOf(entry: Entry, money: MoneyFormat): EntryValues {
  return {
    ...blankValues(entry.vendorId, entry.type, entry.date),
    id: entry.id,
    amount: toFieldText(entry.amountMinor, money),
    note: entry.note ?? '',
    reference: entry.reference ?? '',
  };
}

export function hasNoText({
  amount,
  paid,
  note,
  reference,
}: EntryValues): boolean {
  return [amount, paid, note, reference].every(text => text === '');
}
