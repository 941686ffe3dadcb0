import {
  addingEntries,
  deletingEntry,
  deletingVendor,
  editingEntry,
  savingSettings,
  savingVendor,
} from '../../domain/changes';
import type {
  Entry,
  EntryDraft,
  SettingsDraft,
  VendorDraft,
} from '../../domain/records';
import { undo } from '../slices/undo';
import type { Thunk } from '../store';
import { changeBook } from './changeBook';

export function saveSettings(draft: SettingsDraft): Thunk {
  return changeBook(book => savingSettings(book, draft, new Date()));
}

export function saveVendor(draft: VendorDraft): Thunk {
  return changeBook(book => savingVendor(book, draft, new Date()));
}

export function deleteVendor(vendorId: string): Thunk {
  return changeBook(book => deletingVendor(book, vendorId), {
    offersUndo: true,
  });
}

/** `droppedIds` are entries that a failed try may have stored, and that are no longer wanted. */
export function addEntries(
  drafts: EntryDraft[],
  droppedIds: string[] = [],
): Thunk {
  return changeBook(book =>
    addingEntries(book, drafts, new Date(), droppedIds),
  );
}

export function editEntry(draft: EntryDraft): Thunk {
  return changeBook(book => editingEntry(book, draft, new Date()), {
    offersUndo: true,
  });
}

export function deleteEntry(entry: Entry): Thunk {
  return changeBook(book => deletingEntry(book, entry, new Date()), {
    offersUndo: true,
  });
}

/** If its write fails, the offer stands again. */
export function undoLastChange(): Thunk {
  return async (dispatch, getState) => {
    const { offer } = getState().undo;
    if (!offer) {
      throw new Error('There is nothing to undo');
    }
    const storing = dispatch(changeBook(() => offer));
    const { turn } = getState().undo;
    try {
      await storing;
    } catch (error) {
      dispatch(undo.actions.offered({ turn, offer }));
      throw error;
    }
  };
}
