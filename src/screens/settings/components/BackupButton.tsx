import type { ReactNode } from 'react';
import { ActionButton } from '../../../components/ui/ActionButton';
import { WorkUnderWay } from '../../../components/ui/WorkUnderWay';
import type { BackupSheet } from '../../../hooks/useBackupSheet';

interface BackupButtonProps {
  label: string;
  sheet: BackupSheet;
  outlined?: boolean;
}

export function BackupButton({
  sheet,
  ...button
}: BackupButtonProps): ReactNode {
  const { percentDone, open } = sheet;
  return (
    <>
      <ActionButton
        {...button}
        icon="share-variant"
        busy={percentDone !== null}
        onPress={open}
      />
      {percentDone !== null && (
        <WorkUnderWay label="Making the backup" percentDone={percentDone} />
      )}
    </>
  );
}
