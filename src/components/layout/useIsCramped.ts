import { useWindowDimensions } from 'react-native';

/** Whether the text is so large for this phone that a screen should show only what it must. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 260;
}
