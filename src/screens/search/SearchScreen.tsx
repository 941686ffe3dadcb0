import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { SearchBox } from '../../components/lists/SearchBox';
import { useListedQuery } from '../../hooks/useListedQuery';
import { useStoreSelector } from '../../state/hooks';
import { selectEntryCount } from '../../state/selectors/book';
import { space } from '../../theme/sizes';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const listedQuery = useListedQuery(query, useStoreSelector(selectEntryCount));

  const header = (
    <>
      <TitleBar title="Search entries" />
      <SearchBox
        label="Note, reference or amount"
        query={query}
        onChange={setQuery}
        autoFocus
        style={styles.box}
      />
    </>
  );

  return (
    <Screen header={header}>
      {listedQuery !== null && (
        <SearchResults query={listedQuery} onQueryChange={setQuery} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: space.lg, marginBottom: space.lg },
});
