import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  memo,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { BlankList, NothingMatches } from '../../../components/lists/BlankList';
import { LongList, useBackToTop } from '../../../components/lists/LongList';
import { AppText } from '../../../components/ui/AppText';
import { newestOf } from '../../../domain/entryOrder';
import { FIRST_RESULTS } from '../../../domain/limits';
import type { Entry } from '../../../domain/records';
import { countOfEntries } from '../../../domain/wording';
import { useMoney, useStoreSelector } from '../../../state/hooks';
import { selectEntryCount, selectLedgers } from '../../../state/selectors/book';
import { searchBook } from '../../../state/selectors/search';
import { space } from '../../../theme/sizes';
import { FoundEntry } from './FoundEntry';

interface SearchResultsProps {
  query: string;
  onQueryChange: (query: string) => void;
}

function renderEntry({ item }: ListRenderItemInfo<Entry>): ReactElement {
  return <FoundEntry entry={item} />;
}

export const SearchResults = memo(function SearchResultsBody({
  query,
  onQueryChange,
}: SearchResultsProps): ReactNode {
  const money = useMoney();
  const ledgers = useStoreSelector(selectLedgers);
  const hasEntries = useStoreSelector(selectEntryCount) > 0;
  const found = useMemo(
    () => searchBook(ledgers, query, money),
    [ledgers, query, money],
  );
  const [wanted, setWanted] = useState(FIRST_RESULTS);
  const listed = useMemo(() => newestOf(found, wanted), [found, wanted]);
  const list = useBackToTop<Entry>(query);

  const count = (
    <AppText variant="label" tone="secondText" style={styles.count}>
      {countOfEntries(found.length)}
    </AppText>
  );

  return (
    <LongList
      ref={list}
      data={listed}
      onEndReached={() => setWanted(Math.max(wanted, 2 * listed.length))}
      onEndReachedThreshold={3}
      renderItem={renderEntry}
      ListHeaderComponent={found.length > 0 ? count : null}
      ListEmptyComponent={
        hasEntries ? (
          <NothingMatches
            label="Clear search"
            onClear={() => onQueryChange('')}
          />
        ) : (
          <BlankList
            icon="text-search"
            title="No entries yet"
            message="Open a vendor to add a purchase or payment."
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  count: { paddingBottom: space.md },
});
