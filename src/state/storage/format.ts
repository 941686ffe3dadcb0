import {
  ENTRY_TYPES,
  type Entry,
  type Settings,
  type Vendor,
} from '../../domain/records';
import type { Page } from './pages';

export const SCHEMA_VERSION = 1;
export const SETTINGS_KEY = 'settings';

/** The book as it lies in storage. */
export interface StoredBook {
  settings: Settings | null;
  vendors: Page<Vendor>[];
  entries: Page<Entry>[];
}

export const NOTHING_STORED: StoredBook = {
  settings: null,
  vendors: [],
  entries: [],
};

// These guards check fields and types only, never a form's rules. They are
// plain functions because a schema library would triple the launch time.

const KNOWN_TYPES = new Set<unknown>(ENTRY_TYPES);

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isDay(value: unknown): boolean {
  return typeof value === 'string' && value.length === 10 && value[4] === '-';
}

export function isFromNewerApp(settings: unknown): boolean {
  return (
    isObject(settings) &&
    typeof settings.schemaVersion === 'number' &&
    settings.schemaVersion > SCHEMA_VERSION
  );
}

export function isSettings(value: unknown): value is Settings {
  return (
    isObject(value) &&
    typeof value.businessName === 'string' &&
    typeof value.currency === 'string' &&
    /^[A-Z]{3}$/.test(value.currency) &&
    typeof value.createdAt === 'string' &&
    value.schemaVersion === SCHEMA_VERSION
  );
}

export function isVendor(value: unknown): value is Vendor {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.name === 'string' &&
    (value.phone === null || typeof value.phone === 'string') &&
    (value.note === null || typeof value.note === 'string') &&
    Number.isSafeInteger(value.openingBalanceMinor) &&
    typeof value.createdAt === 'string' &&
    typeof value.updatedAt === 'string' &&
    (value.lastEntryAt === null || isDay(value.lastEntryAt))
  );
}

export function isEntry(value: unknown): value is Entry {
  return (
    isObject(value) &&
    typeof value.id === 'string' &&
    typeof value.vendorId === 'string' &&
    KNOWN_TYPES.has(value.type) &&
    typeof value.amountMinor === 'number' &&
    Number.isSafeInteger(value.amountMinor) &&
    value.amountMinor > 0 &&
    isDay(value.date) &&
    (value.note === null || typeof value.note === 'string') &&
    (value.reference === null || typeof value.reference === 'string') &&
    typeof value.createdAt === 'string' &&
    typeof value.updatedAt === 'string'
  );
}
