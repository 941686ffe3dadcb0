import { useEffect, useState } from 'react';

const SEARCHED_ON_EACH_KEY = 5000;
const PAUSE_MS = 250;

/**
 * The query that a list shows. Many entries take too long to search on each
 * key, so their list waits for a pause in the typing, and starts with null.
 */
export function useListedQuery(
  query: string,
  entryCount: number,
): string | null {
  const [atLastPause, setAtLastPause] = useState<string | null>(null);
  const waits = entryCount > SEARCHED_ON_EACH_KEY;
  useEffect(() => {
    if (!waits) {
      return;
    }
    const timer = setTimeout(() => setAtLastPause(query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query, waits]);
  return waits ? atLastPause : query;
}
