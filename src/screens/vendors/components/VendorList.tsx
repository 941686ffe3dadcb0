import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NothingMatches } from '../../../components/lists/BlankList';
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
  onChoose: (vendorId: string) => void;
  header?: ReactElement;
  withNoVendors?: ReactElement;
}

export function VendorList({
  order,
  query,
  onQueryChange,
  onChoose,
  header,
  withNoVendors,
}: VendorListProps): ReactNode {
  const all = useStoreSelector(
    order === 'name' ? selectVendorsByName : selectVendorsByRecent,
  );
  const listed = useMemo(() => searchVendors(all, query), [all, query]);
  const list = useBackToTop<VendorStanding>(`${all.length} ${order} ${query}`);

  const renderVendor = useCallback(
    ({ item }: ListRenderItemInfo<VendorStanding>) => (
      <VendorCard standing={item} onChoose={onChoose} />
    ),
    [onChoose],
  );
  const nothingMatches = (
    <NothingMatches label="Clear search" onClear={() => onQueryChange('')} />
  );

  return (
    <LongList
      ref={list}
      data={listed}
      renderItem={renderVendor}
      ListHeaderComponent={header}
      ListEmptyComponent={all.length > 0 ? nothingMatches : withNoVendors}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: ADD_BUTTON_SIZE + space.xl,
  },
});
