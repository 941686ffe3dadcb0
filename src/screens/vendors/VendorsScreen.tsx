import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { BlankList } from '../../components/lists/BlankList';
import { SearchBox } from '../../components/lists/SearchBox';
import type { VendorOrder } from '../../domain/vendorList';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { space } from '../../theme/sizes';
import { ADD_BUTTON_SIZE, AddVendorButton } from './components/AddVendorButton';
import { BackupReminder } from './components/BackupReminder';
import { PayablesHeader } from './components/PayablesHeader';
import { SortToggle } from './components/SortToggle';
import { VendorList } from './components/VendorList';

export function VendorsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<VendorOrder>('recent');
  const openScreen = useOpenScreen();

  const openLedger = useCallback(
    (vendorId: string) => openScreen('Ledger', { vendorId }),
    [openScreen],
  );

  function addVendor(): void {
    // A search left in the box could hide the new vendor.
    setQuery('');
    openScreen('VendorForm', {});
  }

  return (
    <Screen
      header={<PayablesHeader />}
      floatingHeight={space.lg + ADD_BUTTON_SIZE}
    >
      <SearchBox
        label="Search vendors"
        query={query}
        onChange={setQuery}
        style={styles.search}
      >
        <SortToggle order={order} onChange={setOrder} />
      </SearchBox>
      <VendorList
        order={order}
        query={query}
        onQueryChange={setQuery}
        onChoose={openLedger}
        header={<BackupReminder />}
        withNoVendors={
          <BlankList
            icon="storefront-outline"
            title="No vendors yet"
            message="Add the first shop or supplier that you buy from."
            action={{ label: 'Add vendor', onPress: addVendor }}
          />
        }
      />
      <AddVendorButton onPress={addVendor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
