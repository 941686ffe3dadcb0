import { useEffect, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import type { Ledger } from '../../domain/records';
import { formatPhone } from '../../domain/text';
import { useIsKeyboardOpen } from '../../hooks/keyboard';
import type { RouteProps } from '../../navigation/routeParams';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useLedger } from '../../state/hooks';
import { AddEntryButtons } from './components/AddEntryButtons';
import { BalanceCard } from './components/BalanceCard';
import { EntryList } from './components/EntryList';
import { VendorMenu } from './components/VendorMenu';
import { useListing } from './useListing';

function VendorLedger({ ledger }: { ledger: Ledger }): ReactNode {
  const vendorId = ledger.vendor.id;
  const openScreen = useOpenScreen();
  const listing = useListing(ledger);
  // The buttons give their room to the rows while the keyboard is up.
  const isSearching = useIsKeyboardOpen();

  function openStatement(): void {
    openScreen('Statement', { vendorId, period: listing.filter.period });
  }

  const header = (
    <>
      <TitleBar
        title={ledger.vendor.name}
        subtitle={formatPhone(ledger.vendor.phone)}
        right={<VendorMenu ledger={ledger} onStatement={openStatement} />}
      />
      <BalanceCard
        ledger={ledger}
        listing={listing}
        onStatement={openStatement}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={!isSearching && <AddEntryButtons vendorId={vendorId} />}
    >
      <EntryList ledger={ledger} listing={listing} />
    </Screen>
  );
}

export function LedgerScreen({
  route,
  navigation,
}: RouteProps<'Ledger'>): ReactNode {
  const ledger = useLedger(route.params.vendorId);
  const isDeleted = ledger === undefined;
  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);
  return ledger && <VendorLedger ledger={ledger} />;
}
