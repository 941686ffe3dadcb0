import type { ReactNode } from 'react';
import { useTask } from '../../hooks/useTask';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteDialogProps {
  question: string;
  message?: string;
  /** If this rejects, the dialog says so and stays open for another try. */
  onDelete: () => Promise<void>;
  onClose: () => void;
}

export function DeleteDialog({
  question,
  message,
  onDelete,
  onClose,
}: DeleteDialogProps): ReactNode {
  const task = useTask('Could not delete, try again');

  async function deleteAndClose(): Promise<void> {
    await onDelete();
    onClose();
  }

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={question}
      message={message}
      verb="Delete"
      busy={task.isBusy}
      onConfirm={() => task.run(deleteAndClose)}
      onCancel={onClose}
    />
  );
}
