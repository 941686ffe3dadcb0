import { v4 as uuid } from 'uuid';
import type { EntryValues } from '../../domain/formRules';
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
  };
}

export function valuesOf(entry: Entry, money: MoneyFormat): EntryValues {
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
