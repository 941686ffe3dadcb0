import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  Keyboard,
  type KeyboardEvent,
  type KeyboardMetrics,
} from 'react-native';

// With "Prefer Cross-Fade Transitions", iOS can report a top of 0 for no keyboard.
function topOf(keyboard: KeyboardMetrics | undefined): number | null {
  return keyboard?.screenY || null;
}

/** Where the keyboard begins, or null while it is closed. */
export function useKeyboardTop(): number | null {
  // A keyboard that stays up from the screen before sends no event.
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? topOf(Keyboard.metrics()) : null,
  );

  useEffect(() => {
    const show = (event: KeyboardEvent): void =>
      setTop(topOf(event.endCoordinates));
    const hide = (): void => setTop(null);
    // Only iOS tells beforehand.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);

  return top;
}

/** Whether the keyboard is open on this screen, and not on one above it. */
export function useIsKeyboardOpen(): boolean {
  const isFocused = useIsFocused();
  return useKeyboardTop() !== null && isFocused;
}
