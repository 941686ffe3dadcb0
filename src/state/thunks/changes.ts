import {
  entryFromDraft,
  findEntry,
  vendorFromDraft,
  withEntry,
  withoutEntry,
} from '../../domain/changes';
import type {
  EntryDraft,
  Ledger,
  Settings,
  SettingsDraft,
  VendorDraft,
} from '../../domain/records';
import { selectIsBookUsable, selectLedger } from '../selectors/book';
import { book } from '../slices/book';
import { spotlight } from '../slices/spotlight';
import { SCHEMA_VERSION } from '../storage/format';
import { withoutEvery, withoutOne, withSaved } from '../storage/pages';
import { pagesSuiting } from '../storage/placement';
import type { RootState, Thunk } from '../store';

// Each change is stored first and shown after. If the write fails, the thunk
// rejects and nothing has changed.

/** Runs a change after those before it, so that it builds on their result. */
function inTurn(change: Thunk): Thunk {
  return async (dispatch, getState, { storageQueue }) => {
    if (!selectIsBookUsable(getState())) {
      throw new Error('The book is not open for changes');
    }
    await storageQueue(() => dispatch(change));
  };
}

function requireLedger(state: RootState, vendorId: string): Ledger {
  const ledger = selectLedger(state, vendorId);
  if (!ledger) {
    throw new Error('The vendor has been deleted');
  }
  return ledger;
}

export function saveSettings(draft: SettingsDraft): Thunk {
  return inTurn(async (dispatch, getState, { bookStorage }) => {
    const settings: Settings = {
      ...draft,
      createdAt:
        getState().book.settings?.createdAt ?? new Date().toISOString(),
      schemaVersion: SCHEMA_VERSION,
    };
    await bookStorage.write(() => ({ settings }));
    dispatch(book.actions.settingsSaved(settings));
  });
}

export function saveVendor(draft: VendorDraft): Thunk {
  return inTurn(async (dispatch, getState, { bookStorage }) => {
    const before = selectLedger(getState(), draft.id);
    const vendor = vendorFromDraft(draft, before?.vendor, new Date());
    await bookStorage.write(({ vendors }) => ({
      vendors: withSaved(vendors, vendor, before?.vendor),
    }));
    dispatch(
      book.actions.ledgerSaved({ vendor, entries: before?.entries ?? [] }),
    );
  });
}

export function deleteVendor(vendorId: string): Thunk {
  return inTurn(async (dispatch, _getState, { bookStorage }) => {
    await bookStorage.write(({ vendors, entries }) => ({
      vendors: withoutEvery(vendors, vendor => vendor.id === vendorId),
      entries: withoutEvery(entries, entry => entry.vendorId === vendorId),
    }));
    dispatch(book.actions.ledgerDeleted(vendorId));
  });
}

export function saveEntry(draft: EntryDraft): Thunk {
  return inTurn(async (dispatch, getState, { bookStorage }) => {
    const now = new Date();
    const before = requireLedger(getState(), draft.vendorId);
    const old = findEntry(before, draft.id);
    const entry = entryFromDraft(draft, before, now);
    const ledger = withEntry(before, entry, now);
    const suits = pagesSuiting(
      entry.vendorId,
      id => requireLedger(getState(), id).entries.length,
    );
    await bookStorage.write(({ vendors, entries }) => ({
      vendors: withSaved(vendors, ledger.vendor, before.vendor),
      entries: withSaved(entries, entry, old, suits),
    }));
    dispatch(book.actions.ledgerSaved(ledger));
    dispatch(spotlight.actions.aimed(entry.id));
  });
}

export function deleteEntry(vendorId: string, entryId: string): Thunk {
  return inTurn(async (dispatch, getState, { bookStorage }) => {
    const before = requireLedger(getState(), vendorId);
    const old = findEntry(before, entryId);
    const ledger = withoutEntry(before, entryId, new Date());
    await bookStorage.write(({ vendors, entries }) => ({
      vendors: withSaved(vendors, ledger.vendor, before.vendor),
      entries: old ? withoutOne(entries, old) : entries,
    }));
    dispatch(book.actions.ledgerSaved(ledger));
  });
}
