import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../../components/ui/AppText';
import { WorkUnderWay } from '../../../components/ui/WorkUnderWay';
import { isBackupDue } from '../../../domain/backupAge';
import { useBackupSheet } from '../../../hooks/useBackupSheet';
import { useStoreSelector } from '../../../state/hooks';
import { selectEntryCount } from '../../../state/selectors/book';
import { space, TOUCH_TARGET } from '../../../theme/sizes';

export function BackupReminder(): ReactNode {
  const settings = useStoreSelector(state => state.book.settings);
  const entryCount = useStoreSelector(selectEntryCount);
  const { percentDone, open } = useBackupSheet();
  if (!settings || entryCount === 0 || !isBackupDue(settings, new Date())) {
    return null;
  }
  return (
    <TouchableRipple
      role="button"
      disabled={percentDone !== null}
      onPress={open}
      style={styles.line}
    >
      {percentDone === null ? (
        <AppText variant="detail" tone="secondText">
          No recent backup.{' '}
          <AppText variant="emphasis" tone="green">
            Send a backup
          </AppText>
        </AppText>
      ) : (
        <WorkUnderWay label="Making the backup" percentDone={percentDone} />
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginTop: -space.sm,
    padding: space.xs,
  },
});
