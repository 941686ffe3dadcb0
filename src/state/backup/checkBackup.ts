import { balanceAfter } from '../../domain/balances';
import { sumOf } from '../../domain/lists';
import type { Day, Entry, Vendor } from '../../domain/records';
import { payablesOf } from '../../domain/vendorList';
import type { BackupFiles } from '../../services/backupFiles';
import {
  BadBackupError,
  type BackupHeader,
  type BackupProblem,
} from './backupFormat';
import type { OnProgress } from './progress';
import { openBackup } from './readBackup';

/** What a sound backup holds. */
export interface CheckedBackup extends BackupHeader {
  path: string;
  lastEntryDay: Day | null;
  payableMinor: number;
}

/** All that is kept of the records read so far. */
interface Tally {
  vendorIds: Set<string>;
  entryIds: Set<string>;
  balances: Map<string, number>;
  lastEntryDay: Day | null;
}

function noteId(ids: Set<string>, id: string): void {
  if (ids.has(id)) {
    throw new BadBackupError('repeatedId');
  }
  ids.add(id);
}

function tallyVendor(
  { vendorIds, balances }: Tally,
  { id, openingBalanceMinor }: Vendor,
): void {
  noteId(vendorIds, id);
  balances.set(id, (balances.get(id) ?? 0) + openingBalanceMinor);
}

function tallyEntry(tally: Tally, entry: Entry): void {
  const { entryIds, balances } = tally;
  noteId(entryIds, entry.id);
  balances.set(
    entry.vendorId,
    balanceAfter(balances.get(entry.vendorId) ?? 0, entry),
  );
  if (entry.date > (tally.lastEntryDay ?? '')) {
    tally.lastEntryDay = entry.date;
  }
}

function problemOf(
  { vendorIds, entryIds, balances }: Tally,
  header: BackupHeader,
): BackupProblem | null {
  if (
    vendorIds.size !== header.vendorCount ||
    entryIds.size !== header.entryCount
  ) {
    return 'incomplete';
  }
  if ([...balances.keys()].some(vendorId => !vendorIds.has(vendorId))) {
    return 'entryWithoutVendor';
  }
  return sumOf([...balances.values()]) === header.netMinor ? null : 'damaged';
}

/** Reads the whole file, and throws a BadBackupError at anything wrong with it. */
export async function checkBackup(
  files: BackupFiles,
  path: string,
  onProgress?: OnProgress,
): Promise<CheckedBackup> {
  const { header, nextPage } = await openBackup(files, path, onProgress);
  const tally: Tally = {
    vendorIds: new Set(),
    entryIds: new Set(),
    balances: new Map(),
    lastEntryDay: null,
  };
  for (let page = await nextPage(); page; page = await nextPage()) {
    if (page.list === 'vendors') {
      page.records.forEach(vendor => tallyVendor(tally, vendor));
    } else {
      page.records.forEach(entry => tallyEntry(tally, entry));
    }
  }

  const problem = problemOf(tally, header);
  if (problem) {
    throw new BadBackupError(problem);
  }
  const { payableMinor } = payablesOf(
    [...tally.balances.values()].map(balanceMinor => ({ balanceMinor })),
  );
  return { ...header, path, lastEntryDay: tally.lastEntryDay, payableMinor };
}
