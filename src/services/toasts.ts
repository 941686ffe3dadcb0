import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = { success: 3000, error: 4000, undoable: 8000 };

function show(
  type: keyof typeof VISIBLE_MS,
  message: string,
  spoken = message,
): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBLE_MS[type] });
  AccessibilityInfo.announceForAccessibility(spoken);
}

export function showSuccess(message: string): void {
  show('success', message);
}

export function showError(message: string): void {
  show('error', message);
}

/** The toast has an Undo button for as long as the store's offer stands. */
export function showWithUndo(message: string): void {
  show('undoable', message, `${message}. Undo is at the bottom of the screen.`);
}
