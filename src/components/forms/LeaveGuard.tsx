import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface LeaveGuardProps {
  hasChanges: boolean;
  isSaving: boolean;
  /** Whether the form itself is closing its screen. */
  isClosing: () => boolean;
}

/** Asks before a changed form is left: by Back, Android's back or the iOS swipe. */
export function LeaveGuard({
  hasChanges,
  isSaving,
  isClosing,
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  // A save under way cannot be discarded, so the form stays until it ends.
  usePreventRemove(hasChanges || isSaving, ({ data }) => {
    if (isClosing()) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      setHeldAction(data.action);
    }
  });

  if (heldAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="What you typed has not been saved."
      verb="Discard"
      onConfirm={() => navigation.dispatch(heldAction)}
      onCancel={() => setHeldAction(null)}
    />
  );
}
