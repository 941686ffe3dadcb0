import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { ActionButton } from './ActionButton';

export function PickBackupButton({
  label = 'Restore a backup',
}: {
  label?: string;
}): ReactNode {
  const { backupFiles } = useServices();
  const openScreen = useOpenScreen();
  const task = useTask('Could not open the file, try again');

  async function pick(): Promise<void> {
    const file = await backupFiles.pick();
    if (file !== null) {
      openScreen('Restore', { file, isSafetyCopy: false });
    }
  }

  return (
    <ActionButton
      label={label}
      icon="backup-restore"
      outlined
      onPress={() => task.run(pick)}
    />
  );
}
