import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';

type LongListProps<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
};

// Left on, this holds the old first row in place and hides a new one above it.
const FOLLOW_NEW_ROWS = { disabled: true };

/** Mounts only the rows near the screen. Rows are recycled, so they hold no state. */
export function LongList<Item>(props: LongListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
});
