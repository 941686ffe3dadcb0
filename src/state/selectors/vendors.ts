import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Ledgers } from '../../domain/records';
import {
  payablesOf,
  sortByName,
  sortByRecent,
  standingOf,
  type Payables,
  type VendorOrder,
  type VendorStanding,
} from '../../domain/vendorList';
import type { RootState } from '../store';
import { selectCollator, selectLedgers } from './book';

// A change replaces one ledger, so only that vendor is added up again.
export const selectStanding = weakMapMemoize(standingOf);

const standings = weakMapMemoize((ledgers: Ledgers) =>
  Object.values(ledgers).map(ledger => selectStanding(ledger)),
);
const payables = weakMapMemoize(payablesOf);
const byRecent = weakMapMemoize(sortByRecent);
const byName = weakMapMemoize(sortByName<VendorStanding>);

export function selectPayables(state: RootState): Payables {
  return payables(standings(selectLedgers(state)));
}

export function selectSortedVendors(
  state: RootState,
  order: VendorOrder,
): VendorStanding[] {
  const all = standings(selectLedgers(state));
  return order === 'name' ? byName(all, selectCollator(state)) : byRecent(all);
}
