import { StyleSheet } from 'react-native';

/** A list draws one long card as a card for each row. Their top borders divide the rows. */
export const cardSlices = StyleSheet.create({
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
