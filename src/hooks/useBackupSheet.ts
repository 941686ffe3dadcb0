import { useState } from 'react';
import { showError } from '../services/toasts';
import { useStoreDispatch, useStoreSelector } from '../state/hooks';
import {
  makeBackup,
  noteBackup,
  type MadeBackup,
} from '../state/thunks/backups';
import { useServices } from './useServices';
import { useTask } from './useTask';

export interface BackupSheet {
  /** Null unless a backup is being made, on this screen or another. */
  percentDone: number | null;
  /** Whether a sheet has opened here and was not known to be cancelled. */
  wasOffered: boolean;
  open: () => void;
}

/** Makes a backup and opens the system's share sheet on it. */
export function useBackupSheet(): BackupSheet {
  const dispatch = useStoreDispatch();
  const { sharer } = useServices();
  const percentDone = useStoreSelector(state => state.backup.percentDone);
  const task = useTask('Could not make the backup. Is the phone full?');
  const [wasOffered, setOffered] = useState(false);

  async function offer(made: MadeBackup): Promise<void> {
    if (await sharer.openBackupSheet(made.path)) {
      setOffered(true);
      dispatch(noteBackup(made)).catch(() =>
        showError("Could not save the backup's date"),
      );
    }
  }

  async function makeAndOffer(): Promise<void> {
    const made = await dispatch(makeBackup());
    if (made) {
      // Not awaited: the sheet may never answer, and no later tap would be taken.
      offer(made).catch(() =>
        showError('Could not share the backup, try again'),
      );
    }
  }

  return { percentDone, wasOffered, open: () => task.run(makeAndOffer) };
}
