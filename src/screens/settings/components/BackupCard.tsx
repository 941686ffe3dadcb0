import type { ReactNode } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { PickBackupButton } from '../../../components/ui/PickBackupButton';
import { describeLastBackup } from '../../../domain/backupAge';
import { useBackupSheet } from '../../../hooks/useBackupSheet';
import { useStoreSelector } from '../../../state/hooks';
import { BackupButton } from './BackupButton';
import { TitledCard } from './TitledCard';

export function BackupCard(): ReactNode {
  const lastBackupAt = useStoreSelector(
    state => state.book.settings?.lastBackupAt ?? null,
  );
  const sheet = useBackupSheet();
  return (
    <TitledCard
      title="Backup"
      message="A backup is one file with your whole book. Keep it off this phone, such as in your email or a drive. Anyone who has the file can read it."
    >
      <AppText variant="label">{describeLastBackup(lastBackupAt)}</AppText>
      <BackupButton label="Send a backup" sheet={sheet} />
      <PickBackupButton />
    </TitledCard>
  );
}
