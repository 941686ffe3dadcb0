import type { Entry, Settings, Vendor } from '../../domain/records';
import {
  hasCounts,
  isEntry,
  isObject,
  isSettings,
  isVendor,
  type Counts,
} from '../storage/recordGuards';

const FORMAT_VERSION = 1;
const NOT_ASCII = /[\u0080-\uFFFF]+/g;
const BYTE_ORDER_MARK = /^\xEF\xBB\xBF/;

export const BACKUP_EXTENSION = 'jsonl';
export const RECORDS_PER_LINE = 250;
/** Enough of a file's start to hold any header. */
export const HEADER_BYTES = 4096;

export type BackupProblem =
  | 'empty'
  | 'pdf'
  | 'notABackup'
  | 'tooLarge'
  | 'newerVersion'
  | 'incomplete'
  | 'damaged'
  | 'repeatedId'
  | 'entryWithoutVendor';

export class BadBackupError extends Error {
  problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The file cannot be restored: ${problem}`);
    this.problem = problem;
  }
}

export interface BackupHeader extends Counts {
  madeAt: string;
  /** The sum of all balances, which shows up an amount that has changed. */
  netMinor: number;
  settings: Settings;
}

export type BackupPage =
  | { list: 'vendors'; records: Vendor[] }
  | { list: 'entries'; records: Entry[] };

/** `escape` writes "%u091A" or "%E9", which are JSON's escapes in another spelling. */
function escaped(word: string): string {
  return escape(word).replaceAll('%u', '\\u').replaceAll('%', '\\u00');
}

/** In ASCII, since the file library converts any other text very slowly. */
function lineOf(value: object): string {
  return `${JSON.stringify(value).replace(NOT_ASCII, escaped)}\n`;
}

export function headerLine(header: BackupHeader): string {
  return lineOf({ dueleafBackup: FORMAT_VERSION, ...header });
}

export function pageLine(page: BackupPage): string {
  return lineOf(page);
}

/** Why a file that starts so is no backup, or null if it may be one. */
export function problemOfStart(start: string): BackupProblem | null {
  const text = start.replace(BYTE_ORDER_MARK, '').trimStart();
  if (text === '') {
    return 'empty';
  }
  if (text.startsWith('%PDF')) {
    return 'pdf';
  }
  return text.startsWith('{') && text.includes('"dueleafBackup"')
    ? null
    : 'notABackup';
}

function fromUtf8(bytes: string): string {
  return decodeURIComponent(escape(bytes));
}

/** Another program may have saved the line in UTF-8. */
export function parseLine(line: string): unknown {
  return JSON.parse(line.replace(NOT_ASCII, fromUtf8).trim());
}

export function toHeader(value: unknown): BackupHeader {
  if (!isObject(value)) {
    throw new BadBackupError('damaged');
  }
  const { dueleafBackup: version, madeAt, netMinor, settings } = value;
  if (Number(version) > FORMAT_VERSION) {
    throw new BadBackupError('newerVersion');
  }
  if (
    version === FORMAT_VERSION &&
    typeof madeAt === 'string' &&
    !Number.isNaN(Date.parse(madeAt)) &&
    typeof netMinor === 'number' &&
    isSettings(settings) &&
    hasCounts(value)
  ) {
    return { ...value, madeAt, netMinor, settings };
  }
  throw new BadBackupError('damaged');
}

export function toPage(value: unknown): BackupPage {
  if (
    isObject(value) &&
    Array.isArray(value.records) &&
    value.records.length <= RECORDS_PER_LINE
  ) {
    const { list, records } = value;
    if (list === 'vendors' && records.every(isVendor)) {
      return { list, records };
    }
    if (list === 'entries' && records.every(isEntry)) {
      return { list, records };
    }
  }
  throw new BadBackupError('damaged');
}
