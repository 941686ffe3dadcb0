import { currentDay, dayOf } from '../../domain/days';
import { checkBackup, type CheckedBackup } from '../backup/checkBackup';
import type { OnProgress } from '../backup/progress';
import { openBackup } from '../backup/readBackup';
import type { Thunk } from '../store';
import { snapshotOf, writeSnapshot } from './backups';

export interface SafetyCopy {
  path: string;
  madeAt: string;
}

/** Gives null if there is none, or none that can be read. */
export function findSafetyCopy(): Thunk<SafetyCopy | null> {
  return async (_dispatch, _getState, { backupFiles }) => {
    try {
      const path = await backupFiles.findSafetyCopy();
      if (path === null) {
        return null;
      }
      const { header } = await openBackup(backupFiles, path);
      return { path, madeAt: header.madeAt };
    } catch {
      return null;
    }
  };
}

export function checkSafetyCopy(
  path: string,
  onProgress: OnProgress,
): Thunk<CheckedBackup> {
  return (_dispatch, _getState, { backupFiles }) =>
    checkBackup(backupFiles, path, onProgress);
}

function writeSafetyCopy(): Thunk {
  return async (dispatch, getState, { backupFiles }) => {
    const snapshot = snapshotOf(getState());
    const path =
      snapshot && (await dispatch(writeSnapshot('safetyCopy', snapshot)));
    if (path) {
      await backupFiles.keepAsSafetyCopy(path);
    }
  };
}

/** Copies a book that is set up and opened whole. */
export function keepSafetyCopy(when: 'daily' | 'now'): Thunk {
  return (dispatch, _getState, { copyQueue }) =>
    copyQueue(async () => {
      const last = await dispatch(findSafetyCopy());
      const isFromToday = last && dayOf(new Date(last.madeAt)) === currentDay();
      if (when === 'now' || !isFromToday) {
        await dispatch(writeSafetyCopy());
      }
    });
}
