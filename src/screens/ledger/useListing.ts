import { useMemo, useState } from 'react';
import { rowsOf } from '../../domain/balances';
import {
  listRows,
  NO_FILTER,
  type LedgerFilter,
  type LedgerListing,
} from '../../domain/ledgerFilter';
import type { Ledger } from '../../domain/records';
import { useListedQuery } from '../../hooks/useListedQuery';
import { useMoney } from '../../state/hooks';
import { searchLedger } from '../../state/selectors/search';

/** What a ledger lists, with the search and the filter that decide it. */
export interface Listing extends LedgerListing {
  query: string;
  setQuery: (query: string) => void;
  filter: LedgerFilter;
  setFilter: (filter: LedgerFilter) => void;
}

export function useListing(ledger: Ledger): Listing {
  const money = useMoney();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const listedQuery = useListedQuery(query, ledger.entries.length) ?? '';
  const allRows = useMemo(() => rowsOf(ledger), [ledger]);
  const listing = useMemo(
    () => listRows(allRows, filter, searchLedger(ledger, listedQuery, money)),
    [allRows, ledger, filter, listedQuery, money],
  );
  return { ...listing, query, setQuery, filter, setFilter };
}
