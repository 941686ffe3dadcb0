import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '../../theme/sizes';

/** The outline that text, date and picker fields share. */
export const fieldStyles = StyleSheet.create({
  outline: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
  /** Keeps a ripple or a fill inside the round corners. */
  clipped: { overflow: 'hidden' },
});
