import { useEffect, useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { NO_FILTER } from '../../domain/ledgerFilter';
import { formatPhone } from '../../domain/text';
import { useIsKeyboardOpen } from '../../hooks/keyboard';
import type { RouteProps } from '../../navigation/routeParams';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useLedger } from '../../state/hooks';
import { AddEntryButtons } from './components/AddEntryButtons';
import { BalanceCard } from './components/BalanceCard';
import { EntryList } from './components/EntryList';
import { VendorMenu } from './components/VendorMenu';

export function LedgerScreen({
  route,
  navigation,
}: RouteProps<'Ledger'>): ReactNode {
  const { vendorId } = route.params;
  const ledger = useLedger(vendorId);
  const openScreen = useOpenScreen();
  const [filter, setFilter] = useState(NO_FILTER);
  // The buttons give their room to the rows while the keyboard is up.
  const isSearching = useIsKeyboardOpen();

  const isDeleted = ledger === undefined;
  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);
  if (isDeleted) {
    return null;
  }

  function openStatement(): void {
    openScreen('Statement', { vendorId, period: filter.period });
  }

  const header = (
    <>
      <TitleBar
        title={ledger.vendor.name}
        subtitle={formatPhone(ledger.vendor.phone)}
        right={<VendorMenu ledger={ledger} onStatement={openStatement} />}
      />
      <BalanceCard ledger={ledger} onStatement={openStatement} />
    </>
  );

  return (
    <Screen
      header={header}
      footer={!isSearching && <AddEntryButtons vendorId={vendorId} />}
    >
      <EntryList ledger={ledger} filter={filter} onFilterChange={setFilter} />
    </Screen>
  );
}
