import { fileNameOf } from '../../documents/fileName';
import { notingBackup } from '../../domain/changes';
import { currentDay } from '../../domain/days';
import { BACKUP_EXTENSION } from '../backup/backupFormat';
import type { OnProgress } from '../backup/progress';
import { writeBackup, type Snapshot } from '../backup/writeBackup';
import { selectIsBookUsable } from '../selectors/book';
import { backup } from '../slices/backup';
import type { RootState, Thunk } from '../store';
import { changeBook } from './changeBook';

export interface MadeBackup {
  /** What to open the share sheet on. */
  path: string;
  madeAt: string;
  /** When its book was set up, which tells that book from a later one. */
  bookCreatedAt: string;
}

/** The book as it is now, or null unless it is set up and open. */
export function snapshotOf(state: RootState): Snapshot | null {
  const { settings, ledgers } = state.book;
  return settings && selectIsBookUsable(state)
    ? { madeAt: new Date().toISOString(), settings, ledgers }
    : null;
}

/**
 * Gives the path of a finished file, or null if "Delete all data" stopped it.
 * A half-written file is removed.
 */
export function writeSnapshot(
  kind: 'backup' | 'safetyCopy',
  snapshot: Snapshot,
  onProgress?: OnProgress,
): Thunk<string | null> {
  return async (_dispatch, getState, { backupFiles, sharer }) => {
    const isStopped = (): boolean => getState().book.isBeingDeleted;
    const path = await backupFiles.newPath(kind);
    try {
      await writeBackup(backupFiles, path, snapshot, percentDone => {
        if (isStopped()) {
          throw new Error('All data is being deleted');
        }
        onProgress?.(percentDone);
      });
      return path;
    } catch (error) {
      await sharer.remove(path);
      if (isStopped()) {
        return null;
      }
      throw error;
    }
  };
}

/** Gives null if the book is being deleted. */
export function makeBackup(): Thunk<MadeBackup | null> {
  return async (dispatch, getState, { sharer, fileQueue }) => {
    const snapshot = snapshotOf(getState());
    if (!snapshot) {
      return null;
    }
    const { madeAt } = snapshot;
    // A book that is restored from this file was last backed up by it.
    const settings = { ...snapshot.settings, lastBackupAt: madeAt };
    const fileName = fileNameOf(
      'Dueleaf backup',
      settings.businessName,
      currentDay(),
      BACKUP_EXTENSION,
    );
    const showProgress: OnProgress = percentDone =>
      dispatch(backup.actions.progressed(percentDone));

    showProgress(0);
    return fileQueue(async () => {
      const written = await dispatch(
        writeSnapshot('backup', { ...snapshot, settings }, showProgress),
      );
      if (written === null) {
        return null;
      }
      return {
        path: await sharer.stage(written, fileName),
        madeAt,
        bookCreatedAt: settings.createdAt,
      };
    }).finally(() => dispatch(backup.actions.ended()));
  };
}

/** A sheet can answer after all data was deleted, and then there is nothing to note. */
export function noteBackup({ madeAt, bookCreatedAt }: MadeBackup): Thunk {
  return async (dispatch, getState) => {
    if (snapshotOf(getState())?.settings.createdAt === bookCreatedAt) {
      await dispatch(changeBook(book => notingBackup(book, madeAt)));
    }
  };
}
