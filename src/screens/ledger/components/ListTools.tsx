import type { ReactNode } from 'react';
import { SearchBox } from '../../../components/lists/SearchBox';
import { useIsCramped } from '../../../hooks/textSize';
import type { Listing } from '../useListing';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { ListedTotals } from './ListedTotals';

/** The search and the filter, which scroll away with the rows. */
export function ListTools({ listing }: { listing: Listing }): ReactNode {
  const { query, setQuery, filter, setFilter } = listing;
  const isCramped = useIsCramped();
  return (
    <>
      <SearchBox label="Search this ledger" query={query} onChange={setQuery}>
        <FilterButton filter={filter} onChange={setFilter} />
      </SearchBox>
      <FilterChips filter={filter} onChange={setFilter} />
      {isCramped && <ListedTotals listing={listing} />}
    </>
  );
}
