import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  payablesOf,
  sortByName,
  sortByRecent,
  standingOf,
  type VendorStanding,
} from '../../domain/vendorList';
import { selectCollator, selectLedgers } from './book';

// A change replaces only the ledgers that it touches, so only those are added up again.
export const cachedStandingOf = weakMapMemoize(standingOf);

const selectStandings = createSelector([selectLedgers], ledgers =>
  Object.values(ledgers).map(ledger => cachedStandingOf(ledger)),
);

export const selectPayables = createSelector([selectStandings], payablesOf);

export const selectVendorsByRecent = createSelector(
  [selectStandings],
  sortByRecent,
);

export const selectVendorsByName = createSelector(
  [selectStandings, selectCollator],
  sortByName<VendorStanding>,
);
