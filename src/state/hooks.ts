import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createMoneyFormat, type MoneyFormat } from '../domain/money';
import type { Ledger } from '../domain/records';
import { selectLedger, selectMoney } from './selectors/book';
import type { AppDispatch, RootState } from './store';

export const useStoreDispatch = useDispatch.withTypes<AppDispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();

export function useMoney(): MoneyFormat {
  return useStoreSelector(selectMoney);
}

/** For amounts that are not the open book's. */
export function useMoneyIn(currency: string): MoneyFormat {
  const locale = useStoreSelector(state => state.locale);
  return useMemo(() => createMoneyFormat(locale, currency), [locale, currency]);
}

/** Undefined for the moment between deleting a vendor and leaving its screen. */
export function useLedger(vendorId: string): Ledger | undefined {
  return useStoreSelector(state => selectLedger(state, vendorId));
}
