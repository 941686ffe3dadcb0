import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BlankList, NothingMatches } from '../../../components/lists/BlankList';
import { LongList, useBackToTop } from '../../../components/lists/LongList';
import {
  searchVendors,
  type VendorOrder,
  type VendorStanding,
} from '../../../domain/vendorList';
import { useStoreSelector } from '../../../state/hooks';
import {
  selectVendorsByName,
  selectVendorsByRecent,
} from '../../../state/selectors/vendors';
import { space } from '../../../theme/sizes';
import { ADD_BUTTON_SIZE } from './AddVendorButton';
import { VendorCard } from './VendorCard';

interface VendorListProps {
  order: VendorOrder;
  query: string;
  onQueryChange: (query: string) => void;
  onAddVendor: () => void;
}

function renderVendor({
  item,
}: ListRenderItemInfo<VendorStanding>): ReactElement {
  return <VendorCard standing={item} />;
}

export const VendorList = memo(function VendorListBody({
  order,
  query,
  onQueryChange,
  onAddVendor,
}: VendorListProps): ReactNode {
  const all = useStoreSelector(
    order === 'name' ? selectVendorsByName : selectVendorsByRecent,
  );
  const listed = useMemo(() => searchVendors(all, query), [all, query]);
  const list = useBackToTop<VendorStanding>(`${all.length} ${order} ${query}`);

  const blank =
    all.length > 0 ? (
      <NothingMatches label="Clear search" onClear={() => onQueryChange('')} />
    ) : (
      <BlankList
        icon="storefront-outline"
        title="No vendors yet"
        message="Add the first shop or supplier that you buy from."
        action={{
          label: 'Add vendor',
          onPress: onAddVendor,
        }}
      />
    );

  return (
    <LongList
      ref={list}
      data={listed}
      renderItem={renderVendor}
      ListEmptyComponent={blank}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: ADD_BUTTON_SIZE + space.xl,
  },
});
