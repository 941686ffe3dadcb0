import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LedgerRow } from '../../domain/balances';
import { showSuccess } from '../../services/toasts';
import { useStoreDispatch, useStoreSelector } from '../../state/hooks';
import { spotlight } from '../../state/slices/spotlight';

interface Spotlight {
  list: RefObject<FlashListRef<LedgerRow> | null>;
  /** Where the list opens, when it was opened on an entry. */
  startIndex: number | undefined;
  markedId: string | null;
}

const MARK_MS = 2500;

function indexOfEntry(
  rows: LedgerRow[],
  entryId: string | null,
): number | undefined {
  const index = rows.findIndex(row => row.entry.id === entryId);
  return index < 0 ? undefined : index;
}

/** Brings a saved or found entry into view, and marks it for a moment. */
export function useSpotlight(rows: LedgerRow[]): Spotlight {
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const entryId = useStoreSelector(state => state.spotlight.entryId);
  const list = useRef<FlashListRef<LedgerRow>>(null);
  const rowsLastSeen = useRef(rows);
  const [startIndex] = useState(() => indexOfEntry(rows, entryId));
  const [markedId, setMarkedId] = useState<string | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (entryId !== null) {
      const index = indexOfEntry(rows, entryId);
      if (index === undefined) {
        showSuccess('Saved. Your filter or search hides this entry.');
      } else if (index !== indexOfEntry(rowsLastSeen.current, entryId)) {
        list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
      setMarkedId(entryId);
      dispatch(spotlight.actions.shown());
    }
    rowsLastSeen.current = rows;
  }, [dispatch, entryId, isFocused, rows]);

  useEffect(() => {
    if (markedId === null) {
      return;
    }
    const timer = setTimeout(() => setMarkedId(null), MARK_MS);
    return () => clearTimeout(timer);
  }, [markedId]);

  return { list, startIndex, markedId };
}
