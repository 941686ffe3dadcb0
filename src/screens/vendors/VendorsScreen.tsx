import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { SearchBox } from '../../components/lists/SearchBox';
import type { VendorOrder } from '../../domain/vendorList';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { space } from '../../theme/sizes';
import { AddVendorButton } from './components/AddVendorButton';
import { PayablesHeader } from './components/PayablesHeader';
import { SortToggle } from './components/SortToggle';
import { VendorList } from './components/VendorList';

export function VendorsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<VendorOrder>('recent');
  const openScreen = useOpenScreen();

  const addVendor = useCallback(() => {
    // A search left in the box could hide the new vendor.
    setQuery('');
    openScreen('VendorForm', {});
  }, [openScreen]);

  return (
    <Screen header={<PayablesHeader />}>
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
        onAddVendor={addVendor}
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
