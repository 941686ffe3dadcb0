import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/sizes';

interface WrapRowProps extends ViewProps {
  /** `blocks` for buttons and fields, `ends` for a text at each end. */
  of: 'blocks' | 'pills' | 'words' | 'ends';
}

/** Side by side where there is room, and stacked on small phones or with large text. */
export function WrapRow({ of, style, ...viewProps }: WrapRowProps): ReactNode {
  return <View style={[styles.row, SPACING[of], style]} {...viewProps} />;
}

const SPACING = StyleSheet.create({
  blocks: { gap: space.md },
  pills: { columnGap: space.sm },
  words: { alignItems: 'baseline' },
  ends: {
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
