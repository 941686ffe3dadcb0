import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { BACKUP_V1, pickFile } from '../support/backups';
import { aPayment, aPurchase, aVendor } from '../support/builders';
import { storedRecords } from '../support/storedRecords';
import {
  addEntry,
  deleteAllData,
  doubleTap,
  fill,
  launchWith,
  openLedger,
  runningBalances,
  tap,
  wait,
} from '../support/user';

const undoButton = () => screen.queryByRole('button', { name: 'Undo' });

async function openOneDay() {
  const phone = await launchWith(
    {
      vendor: aVendor({ lastEntryAt: '2027-01-05' }),
      entries: [aPurchase(100_00), aPayment(30_00), aPurchase(5_00)],
    },
    { vendor: aVendor({ id: 'gupta', name: 'Gupta Dairy' }) },
  );
  await tap(/^Metro Supplies,/);
  return phone;
}

const deletePayment = () => tap(/^Payment of/, 'Delete', 'Delete');
const deleteVendor = () => tap('More', 'Delete vendor', 'Delete');

async function editPayment() {
  await tap(/^Payment of/);
  await fill('Amount', '40');
  await tap('Save');
}

describe.each([
  ['a deleted entry', deletePayment],
  ['an edit', editPayment],
  ['a move', () => tap(/^Payment of/, 'Vendor', /^Gupta Dairy,/, 'Save')],
  ['a deleted vendor', deleteVendor],
])('undoing %s', (_what, slip) => {
  test('brings back the very same records', async () => {
    const { storage } = await openOneDay();
    const before = storedRecords(storage);
    await slip();

    await tap('Undo');

    expect(storedRecords(storage)).toEqual(before);
  });

  test('is one write, even on two taps', async () => {
    const { storage } = await openOneDay();
    await slip();

    await doubleTap('Undo');

    expect(storage.writtenKeys).toHaveLength(2);
  });
});

test('an entry comes back to its place within the day', async () => {
  await openOneDay();
  await deletePayment();

  await tap('Undo');

  expect(runningBalances()).toEqual([
    'You owe ₹75.00',
    'You owe ₹70.00',
    'You owe ₹100.00',
  ]);
});

describe('the offer', () => {
  test('is spoken', async () => {
    await openOneDay();

    await deletePayment();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Entry deleted. Undo is at the bottom of the screen.',
    );
  });

  test.each([
    [7500, true],
    [8100, false],
  ])('after %i ms still stands: %s', async (milliseconds, stands) => {
    await openOneDay();
    await deletePayment();

    await wait(milliseconds);

    expect(undoButton() !== null).toBe(stands);
  });

  test('does not give up a touch that moves a little', async () => {
    await openOneDay();

    await deletePayment();

    expect(undoButton().props.onResponderTerminationRequest()).toBe(false);
  });

  test('stands when a search hides the edited entry', async () => {
    await openOneDay();
    await fill('Search this ledger', '30');
    await editPayment();

    await tap('Undo');

    expect(runningBalances()).toEqual(['You owe ₹70.00']);
  });

  test('ends when another change is asked for, before it is stored', async () => {
    const { storage } = await openOneDay();
    await deletePayment();
    storage.nextWrite.hold();

    await addEntry('+ Purchase', '1');

    expect(undoButton()).toBeNull();
  });

  test('ends when the entry is opened again', async () => {
    await openOneDay();
    await editPayment();

    await tap(/^Payment of/);

    expect(undoButton()).toBeNull();
  });

  test('ends when a restore is asked for', async () => {
    const phone = await openLedger();
    await deleteVendor();
    await tap('Settings');
    await pickFile(phone, BACKUP_V1);
    phone.storage.nextWrite.hold();

    await tap('Restore');

    expect(undoButton()).toBeNull();
  });

  test('ends when "Delete all data" is asked for', async () => {
    const { storage } = await openOneDay();
    await deleteVendor();
    storage.nextWrite.hold();

    await deleteAllData();

    expect(undoButton()).toBeNull();
  });
});

describe('an Undo whose write fails', () => {
  async function failToUndo() {
    const { storage } = await openOneDay();
    await deletePayment();
    storage.nextWrite.fail();
    await tap('Undo');
  }

  test('says so', async () => {
    await failToUndo();

    expect(screen.getByText('Could not undo, try again')).toBeOnTheScreen();
  });

  test('is offered again', async () => {
    await failToUndo();

    await tap('Undo');

    expect(runningBalances()).toHaveLength(3);
  });
});
