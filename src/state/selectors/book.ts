import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_CURRENCY } from '../../domain/currencies';
import { createMoneyFormat } from '../../domain/money';
import { countEntries, type Ledger, type Ledgers } from '../../domain/records';
import type { RootState } from '../store';

function selectLocale(state: RootState): string {
  return state.locale;
}

export function selectIsBookUsable({ book }: RootState): boolean {
  return book.status === 'open' && !book.isBeingDeleted;
}

export function selectCanUndo({ undo }: RootState): boolean {
  return undo.offer !== null;
}

export function selectBusinessName({ book }: RootState): string {
  return book.settings?.businessName ?? '';
}

export function selectCurrency({ book }: RootState): string {
  return book.settings?.currency ?? DEFAULT_CURRENCY;
}

// Formatters and collators are slow to make, so there is one of each.
export const selectMoney = createSelector(
  [selectLocale, selectCurrency],
  createMoneyFormat,
);

export const selectCollator = createSelector(
  [selectLocale],
  locale => new Intl.Collator(locale, { numeric: true }),
);

export function selectLedgers({ book }: RootState): Ledgers {
  return book.ledgers;
}

export function selectLedger(
  { book }: RootState,
  vendorId: string,
): Ledger | undefined {
  return book.ledgers[vendorId];
}

export function selectVendorCount({ book }: RootState): number {
  return Object.keys(book.ledgers).length;
}

export function selectEntryCount({ book }: RootState): number {
  return countEntries(Object.values(book.ledgers));
}
