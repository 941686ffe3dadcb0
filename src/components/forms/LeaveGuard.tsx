import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface LeaveGuardProps {
  hasChanges: boolean;
  isSaving: boolean;
  /** Turns true once the form's work is stored, which closes its screen. */
  isFinished?: boolean;
}

/** Asks before a changed form is left: by Back, Android's back or the iOS swipe. */
export function LeaveGuard({
  hasChanges,
  isSaving,
  isFinished,
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  // A save under way cannot be discarded, so the form stays until it ends.
  usePreventRemove((hasChanges || isSaving) && !isFinished, ({ data }) => {
    if (!isSaving) {
      setHeldAction(data.action);
    }
  });

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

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
