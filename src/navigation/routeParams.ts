import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from '../domain/periods';
import type { EntryType } from '../domain/records';

export type RouteParams = {
  Setup: undefined;
  UnreadableBook: undefined;
  Vendors: undefined;
  /** Edits the vendor, or adds one if there is no id. */
  VendorForm: { vendorId?: string };
  /** Shows and marks the entry, which was just saved or found. */
  Ledger: { vendorId: string; entryId?: string };
  /** Edits the entry, or adds one of the type if there is no id. */
  EntryForm: {
    vendorId: string;
    type: EntryType;
    entryId?: string;
    chosenVendorId?: string;
  };
  /** Hands its choice back to the entry form. */
  VendorChoice: undefined;
  Statement: { vendorId: string; period: Period | null };
  Search: undefined;
  Settings: undefined;
  /** `file` is a picked file's address, or the safety copy's path. */
  Restore: { file: string; isSafetyCopy: boolean };
  DeleteAll: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;
