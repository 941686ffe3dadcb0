import { useWindowDimensions, type ViewStyle } from 'react-native';
import { roomInsideCard } from '../theme/sizes';
import { MAX_TEXT_SCALE, textStyles } from '../theme/textStyles';

/**
 * The style of an item in a WrapRow that shares its line equally. It gets a line
 * of its own when it would be narrower than `width`, which grows with the text size.
 */
export function useScaledBasis(width: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    // With flexShrink, Yoga would ignore the basis of a row's only growing item.
    maxWidth: '100%',
    flexBasis: width * Math.min(fontScale, MAX_TEXT_SCALE),
  };
}

/** Whether the text is so large for this phone that a screen should show only what it must. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 260;
}

/** The height that a hint of this many characters takes in a card. */
export function useRoomForHint(characters: number): number {
  const { width, fontScale } = useWindowDimensions();
  const size = textStyles.small.fontSize * Math.min(fontScale, MAX_TEXT_SCALE);
  const characterWidth = size / 2;
  const lineHeight = size * 1.3;
  return (
    Math.ceil((characters * characterWidth) / roomInsideCard(width)) *
    lineHeight
  );
}
