import { balanceOf } from '../../domain/balances';
import { inBatchesOf, joinLists, sumOf } from '../../domain/lists';
import type { Ledgers, Settings } from '../../domain/records';
import type { BackupFiles } from '../../services/backupFiles';
import {
  headerLine,
  pageLine,
  RECORDS_PER_LINE,
  type BackupPage,
} from './backupFormat';
import { percentOf, type OnProgress } from './progress';

export interface Snapshot {
  madeAt: string;
  settings: Settings;
  ledgers: Ledgers;
}

/** Writes a page at a time, so the file is never in memory and other work runs between. */
export async function writeBackup(
  files: BackupFiles,
  path: string,
  { madeAt, settings, ledgers }: Snapshot,
  onProgress: OnProgress,
): Promise<void> {
  const all = Object.values(ledgers);
  const vendors = all.map(ledger => ledger.vendor);
  // Ledger by ledger, so that a restored vendor's entries lie on few pages.
  const entries = joinLists(all.map(ledger => ledger.entries));
  const pages = [
    ...inBatchesOf(RECORDS_PER_LINE, vendors).map((records): BackupPage => ({
      list: 'vendors',
      records,
    })),
    ...inBatchesOf(RECORDS_PER_LINE, entries).map((records): BackupPage => ({
      list: 'entries',
      records,
    })),
  ];

  let bytesWritten = 0;
  async function append(line: string): Promise<void> {
    await files.append(path, line);
    bytesWritten += line.length;
  }

  await append(
    headerLine({
      madeAt,
      vendorCount: vendors.length,
      entryCount: entries.length,
      netMinor: sumOf(all.map(balanceOf)),
      settings,
    }),
  );
  for (const [index, page] of pages.entries()) {
    onProgress(percentOf(index, pages.length));
    await append(pageLine(page));
  }
  // A phone that runs low on space can empty its cache between two appends.
  if ((await files.sizeOf(path)) !== bytesWritten) {
    throw new Error('Part of the backup was lost as it was written');
  }
  onProgress(100);
}
