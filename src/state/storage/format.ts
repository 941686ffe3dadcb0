import type { Entry, Settings, Vendor } from '../../domain/records';
import { countItems, type Pages } from './pages';
import { hasCounts, isObject, isSettings, type Counts } from './recordGuards';

const SCHEMA_VERSION = 2;
export const SETTINGS_KEY = 'settings';

export type BookProblem =
  'readFailed' | 'damaged' | 'incomplete' | 'lost' | 'newerVersion';

export class UnreadableBookError extends Error {
  problem: BookProblem;

  constructor(problem: BookProblem) {
    super(`The book cannot be opened: ${problem}`);
    this.problem = problem;
  }
}

export function bookProblemOf(error: unknown): BookProblem {
  return error instanceof UnreadableBookError ? error.problem : 'readFailed';
}

/** The indexes of the pages that may hold each vendor's entries. */
export type PagesByVendor = Map<string, Set<number>>;

export interface StoredPages {
  vendors: Pages<Vendor>;
  entries: Pages<Entry>;
  pagesByVendor: PagesByVendor;
}

export const NO_PAGES: StoredPages = {
  vendors: [],
  entries: [],
  pagesByVendor: new Map(),
};

/** What the settings key holds. */
interface StoredSettings {
  settings: Settings;
  /** Null in format 1. */
  counts: Counts | null;
}

export function countsOf({ vendors, entries }: StoredPages): Counts {
  return { vendorCount: countItems(vendors), entryCount: countItems(entries) };
}

export function parseValue(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    throw new UnreadableBookError('damaged');
  }
}

export function settingsToJson(
  settings: Settings,
  { vendorCount, entryCount }: Counts,
): string {
  return JSON.stringify({
    ...settings,
    schemaVersion: SCHEMA_VERSION,
    vendorCount,
    entryCount,
  });
}

export function settingsFromJson(json: string | null): StoredSettings {
  const value = parseValue(json);
  if (!isObject(value)) {
    throw new UnreadableBookError('damaged');
  }
  const { schemaVersion, vendorCount, entryCount, ...settings } = value;
  const counts = { vendorCount, entryCount };
  const fromFormat1 = { ...settings, lastBackupAt: null };

  if (
    schemaVersion === SCHEMA_VERSION &&
    isSettings(settings) &&
    hasCounts(counts)
  ) {
    return { settings, counts };
  }
  if (schemaVersion === 1 && isSettings(fromFormat1)) {
    return { settings: fromFormat1, counts: null };
  }
  throw new UnreadableBookError(
    Number(schemaVersion) > SCHEMA_VERSION ? 'newerVersion' : 'damaged',
  );
}
