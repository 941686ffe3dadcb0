import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/sizes';
import { textStyles } from '../../theme/textStyles';

/** The outline that text, date, picker and search fields share. */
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
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
