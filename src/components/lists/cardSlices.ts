import { StyleSheet } from 'react-native';
import { space } from '../../theme/sizes';

/** A list draws one long card as a card for each row. Their top borders divide the rows. */
export const cardSlices = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.sm },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
