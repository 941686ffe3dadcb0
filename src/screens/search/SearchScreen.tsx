import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { SearchHeader } from '../../components/layout/SearchHeader';
import { useListedQuery } from '../../hooks/useListedQuery';
import { useStoreSelector } from '../../state/hooks';
import { selectEntryCount } from '../../state/selectors/book';
import { SearchResults } from './components/SearchResults';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const listedQuery = useListedQuery(query, useStoreSelector(selectEntryCount));

  const header = (
    <SearchHeader
      title="Search entries"
      label="Note, reference or amount"
      query={query}
      onChange={setQuery}
      autoFocus
    />
  );

  return (
    <Screen header={header}>
      {listedQuery !== null && (
        <SearchResults query={listedQuery} onQueryChange={setQuery} />
      )}
    </Screen>
  );
}
