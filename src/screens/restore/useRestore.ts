import { useEffect, useState } from 'react';
import { useKeepSafetyCopy } from '../../hooks/useKeepSafetyCopy';
import { useTask } from '../../hooks/useTask';
import type { RouteParams } from '../../navigation/routeParams';
import { showSuccess } from '../../services/toasts';
import {
  BadBackupError,
  type BackupProblem,
} from '../../state/backup/backupFormat';
import type { CheckedBackup } from '../../state/backup/checkBackup';
import { useStoreDispatch } from '../../state/hooks';
import {
  checkPickedFile,
  findStoredNow,
  restoreBackup,
  type StoredNow,
} from '../../state/thunks/restore';
import { checkSafetyCopy } from '../../state/thunks/safetyCopy';

export type FileProblem = BackupProblem | 'readFailed';

type Finding =
  { problem: FileProblem } | { backup: CheckedBackup; stored: StoredNow };

interface Restore {
  /** Null while the file is being checked. */
  finding: Finding | null;
  percentDone: number;
  isRestoring: boolean;
  restore: (backup: CheckedBackup) => void;
}

export function useRestore(source: RouteParams['Restore']): Restore {
  const dispatch = useStoreDispatch();
  const keepCopy = useKeepSafetyCopy();
  const task = useTask(
    'Could not restore. Free some space on the phone, and try again',
  );
  const [finding, setFinding] = useState<Finding | null>(null);
  const [percentDone, setPercentDone] = useState(0);

  useEffect(() => {
    const check = source.isSafetyCopy ? checkSafetyCopy : checkPickedFile;
    async function examine(): Promise<Finding> {
      try {
        const backup = await dispatch(check(source.file, setPercentDone));
        return { backup, stored: await dispatch(findStoredNow()) };
      } catch (error) {
        return {
          problem:
            error instanceof BadBackupError ? error.problem : 'readFailed',
        };
      }
    }
    setFinding(null);
    setPercentDone(0);
    examine().then(setFinding);
  }, [dispatch, source]);

  async function restore(backup: CheckedBackup): Promise<void> {
    setPercentDone(0);
    const outcome = await dispatch(restoreBackup(backup, setPercentDone));
    if (outcome === 'restored') {
      keepCopy('now');
      showSuccess('Your book is restored');
    } else {
      setFinding({ backup, stored: outcome });
    }
  }

  return {
    finding,
    percentDone,
    isRestoring: task.isBusy,
    restore: backup => task.run(() => restore(backup)),
  };
}
