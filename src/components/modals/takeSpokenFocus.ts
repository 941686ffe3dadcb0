import { AccessibilityInfo, type Text } from 'react-native';

// The native view is made a moment after React hands out its ref.
const UNTIL_DRAWN_MS = 150;

/** A ref for an overlay's heading, which moves a screen reader to it. */
export function takeSpokenFocus(heading: Text): () => void {
  const timer = setTimeout(
    () => AccessibilityInfo.sendAccessibilityEvent(heading, 'focus'),
    UNTIL_DRAWN_MS,
  );
  return () => clearTimeout(timer);
}
