import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';

type LongListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
};

// About two rows. Each further one makes a list slower to open.
const DRAWN_BEYOND_SCREEN = 120;

// FlashList holds the first visible key in place. Keyed by place, that corrects
// for guessed heights, and a new first row does not land out of sight.
function placeOf(_item: unknown, index: number): string {
  return String(index);
}

/** Mounts only the rows near the screen. Rows are recycled, so they hold no state. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      keyExtractor={placeOf}
      drawDistance={DRAWN_BEYOND_SCREEN}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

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

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
