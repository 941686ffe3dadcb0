import { weakMapMemoize } from '@reduxjs/toolkit';
import { joinLists } from '../../domain/lists';
import type { MoneyFormat } from '../../domain/money';
import type { Entry, Ledger, Ledgers } from '../../domain/records';
import {
  holdsTerm,
  prepareEntries,
  prepareText,
  searchEntries,
} from '../../domain/search';
import { termsOf } from '../../domain/searchTerms';

// A ledger is prepared for its first search, and again only once it has changed.
const preparedLedger = weakMapMemoize(({ vendor, entries }: Ledger) => ({
  name: prepareText(vendor.name),
  entries: prepareEntries(entries),
}));

/** The ledger's matching entries, or null if the query is blank. */
export function searchLedger(
  ledger: Ledger,
  query: string,
  money: MoneyFormat,
): Set<Entry> | null {
  const terms = termsOf(query, money);
  return terms.length > 0
    ? new Set(searchEntries(preparedLedger(ledger).entries, terms))
    : null;
}

/** Every vendor's matching entries, in no order. A word may be in the vendor's name too. */
export function searchBook(
  ledgers: Ledgers,
  query: string,
  money: MoneyFormat,
): Entry[] {
  const terms = termsOf(query, money);
  const found = Object.values(ledgers).map(ledger => {
    if (terms.length === 0) {
      return ledger.entries;
    }
    const { name, entries } = preparedLedger(ledger);
    return searchEntries(
      entries,
      terms.filter(term => !holdsTerm(name, term)),
    );
  });
  return joinLists(found);
}
