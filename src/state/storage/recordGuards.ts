// These check fields and types only, never a form's rules. They are plain
// functions because a schema library would triple the launch time.
import { isRealDay } from '../../domain/days';
import {
  ENTRY_TYPES,
  type Entry,
  type Settings,
  type Vendor,
} from '../../domain/records';

export interface Counts {
  vendorCount: number;
  entryCount: number;
}

const KNOWN_TYPES = new Set<unknown>(ENTRY_TYPES);

// A large book has many entries a day, so each day is checked once.
const realDays = new Set<unknown>();

function isDay(value: unknown): boolean {
  if (realDays.has(value)) {
    return true;
  }
  const isReal = typeof value === 'string' && isRealDay(value);
  if (isReal) {
    realDays.add(value);
  }
  return isReal;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export function hasCounts(value: unknown): value is Counts {
  return (
    isObject(value) &&
    Number.isSafeInteger(value.vendorCount) &&
    Number.isSafeInteger(value.entryCount)
  );
}

export function isSettings(value: unknown): value is Settings {
  return (
    isObject(value) &&
    typeof value.businessName === 'string' &&
    typeof value.currency === 'string' &&
    /^[A-Z]{3}$/.test(value.currency) &&
    typeof value.createdAt === 'string' &&
    (value.lastBackupAt === null || typeof value.lastBackupAt === 'string')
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
    (value.lastEntryAt === null || typeof value.lastEntryAt === 'string')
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
