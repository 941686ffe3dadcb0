import { MAX_BACKUP_MEGABYTES } from '../../domain/limits';
import type { BackupFiles } from '../../services/backupFiles';
import {
  BadBackupError,
  HEADER_BYTES,
  parseLine,
  problemOfStart,
  toHeader,
  toPage,
  type BackupHeader,
  type BackupPage,
} from './backupFormat';
import { percentOf, type OnProgress } from './progress';

const PIECE_BYTES = 256_000;
// More than the fullest page takes, and as much as Android can read back as one value.
const MAX_LINE_BYTES = 2_000_000;

interface OpenBackup {
  header: BackupHeader;
  /** Null after the last one. */
  nextPage: () => Promise<BackupPage | null>;
}

/** Gives a function that reads the next line's value, or undefined at the file's end. */
function lineReader(
  files: BackupFiles,
  path: string,
  size: number,
  onProgress?: OnProgress,
): () => Promise<unknown> {
  let position = 0;
  let wholeLines: string[] = [];
  let unfinishedLine = '';

  async function readPiece(): Promise<void> {
    onProgress?.(percentOf(position, size));
    const piece = await files.read(path, position, PIECE_BYTES);
    if (piece === '' || unfinishedLine.length > MAX_LINE_BYTES) {
      throw new BadBackupError('damaged');
    }
    position += piece.length;
    const lines = (unfinishedLine + piece.replaceAll('\r', '\n')).split('\n');
    unfinishedLine = position < size ? (lines.pop() ?? '') : '';
    wholeLines = lines.filter(line => line.trim() !== '');
  }

  return async () => {
    while (wholeLines.length === 0 && position < size) {
      await readPiece();
    }
    const line = wholeLines.shift();
    if (line === undefined) {
      return undefined;
    }
    try {
      return parseLine(line);
    } catch {
      const isLastLine = position >= size && wholeLines.length === 0;
      throw new BadBackupError(isLastLine ? 'incomplete' : 'damaged');
    }
  };
}

/** Refuses a wrong file by its first bytes, whatever its size. */
export async function checkStart(
  files: BackupFiles,
  pathOrAddress: string,
): Promise<void> {
  const problem = problemOfStart(
    await files.read(pathOrAddress, 0, HEADER_BYTES),
  );
  if (problem) {
    throw new BadBackupError(problem);
  }
}

/** Reads in pieces, so the file is never in memory. Each record's fields are checked on the way. */
export async function openBackup(
  files: BackupFiles,
  path: string,
  onProgress?: OnProgress,
): Promise<OpenBackup> {
  const size = await files.sizeOf(path);
  if (size > MAX_BACKUP_MEGABYTES * 1_000_000) {
    throw new BadBackupError('tooLarge');
  }
  const nextValue = lineReader(files, path, size, onProgress);
  return {
    header: toHeader(await nextValue()),
    async nextPage() {
      const value = await nextValue();
      return value === undefined ? null : toPage(value);
    },
  };
}
