/** A calendar day in the phone's own time zone, as `YYYY-MM-DD`. */
export type Day = string;

export interface Settings {
  businessName: string;
  currency: string;
  createdAt: string;
  lastBackupAt: string | null;
}

export interface Vendor {
  id: string;
  name: string;
  phone: string | null;
  note: string | null;
  /** In hundredths, like every amount. Positive when the business owes it. */
  openingBalanceMinor: number;
  createdAt: string;
  /** Also moves when one of the vendor's entries changes. */
  updatedAt: string;
  lastEntryAt: Day | null;
}

export const ENTRY_TYPES = ['purchase', 'payment'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export interface Entry {
  id: string;
  vendorId: string;
  type: EntryType;
  amountMinor: number;
  date: Day;
  note: string | null;
  reference: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A vendor and its entries, oldest first. */
export interface Ledger {
  vendor: Vendor;
  entries: Entry[];
}

/** Every ledger, by its vendor's id. */
export type Ledgers = Record<string, Ledger>;

export interface Book {
  /** Null until first-run setup is done. */
  settings: Settings | null;
  ledgers: Ledgers;
}

export function countEntries(ledgers: Ledger[]): number {
  return ledgers.reduce((count, { entries }) => count + entries.length, 0);
}

/** As on a new phone. */
export function isBlank({ settings, ledgers }: Book): boolean {
  return settings === null && Object.keys(ledgers).length === 0;
}

// A draft is the part of a record that its form decides.
export type SettingsDraft = Pick<Settings, 'businessName' | 'currency'>;
export type VendorDraft = Omit<
  Vendor,
  'createdAt' | 'updatedAt' | 'lastEntryAt'
>;
export type EntryDraft = Omit<Entry, 'createdAt' | 'updatedAt'>;
