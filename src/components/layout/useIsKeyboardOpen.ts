import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether the keyboard is open on this screen, and not on one above it. */
export function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener('keyboardDidShow', () =>
        setOpen(true),
      );
      const hidden = Keyboard.addListener('keyboardDidHide', () =>
        setOpen(false),
      );
      return () => {
        shown.remove();
        hidden.remove();
        setOpen(false);
      };
    }, []),
  );
  return isOpen;
}
