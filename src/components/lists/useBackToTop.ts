import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

/** A ref for a list that starts again from its top when `listingKey` changes. */
export function useBackToTop<Item>(
  listingKey: string,
): RefObject<FlashListRef<Item> | null> {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [listingKey]);
  return list;
}
