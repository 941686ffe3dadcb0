import { useFocusEffect, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import type { LedgerRow } from '../../domain/balances';
import type { RouteProps } from '../../navigation/routeParams';

interface RowScrolling {
  list: RefObject<FlashListRef<LedgerRow> | null>;
  /** Where the list opens, when it was opened on an entry. */
  startIndex: number | undefined;
  /** A row that stands where it did when the ledger was left needs no scrolling. */
  bringIntoView: (entryId: string) => void;
}

function indexOfEntry(
  rows: LedgerRow[],
  entryId: string | undefined,
): number | undefined {
  const index = rows.findIndex(row => row.entry.id === entryId);
  return index < 0 ? undefined : index;
}

export function useRowScrolling(rows: LedgerRow[]): RowScrolling {
  const { params } = useRoute<RouteProps<'Ledger'>['route']>();
  const list = useRef<FlashListRef<LedgerRow>>(null);
  const [startIndex] = useState(() => indexOfEntry(rows, params.entryId));

  const rowsWhenLeft = useRef(rows);
  useFocusEffect(
    useCallback(() => {
      return () => {
        rowsWhenLeft.current = rows;
      };
    }, [rows]),
  );

  function bringIntoView(entryId: string): void {
    const index = indexOfEntry(rows, entryId);
    if (
      index === undefined ||
      index === indexOfEntry(rowsWhenLeft.current, entryId)
    ) {
      return;
    }
    // scrollToIndex stops short of the list's padding, which leaves the last row under a toast.
    if (index > 0 && index === rows.length - 1) {
      list.current?.scrollToEnd({ animated: false });
    } else {
      list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }
  }

  return { list, startIndex, bringIntoView };
}
