// A write can be stored and still reject.
import { screen } from '@testing-library/react-native';
import { springLedger } from '../support/builders';
import {
  addEntry,
  addVendor,
  balance,
  deleteAllData,
  entryRows,
  fill,
  launchWith,
  openLedger,
  restart,
  tap,
  vendorRows,
} from '../support/user';

test('an entry found stored counts as saved', async () => {
  const { storage } = await openLedger();
  storage.nextReply.fail();

  await addEntry('+ Purchase', '100');

  expect(balance()).toHaveTextContent('You owe ₹100.00');
});

test('a wipe found done counts as done', async () => {
  const { storage } = await launchWith(springLedger());
  storage.nextReply.fail();

  await deleteAllData();

  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
});

describe('when storage cannot be read again either,', () => {
  async function saveInDoubt() {
    const phone = await openLedger();
    phone.storage.nextReply.fail();
    phone.storage.nextRead.fail();
    await addEntry('+ Purchase', '100');
    return phone;
  }

  test('the form says so and keeps its input', async () => {
    await saveInDoubt();

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('nothing more is written until it can', async () => {
    const { storage } = await saveInDoubt();
    storage.nextRead.fail();

    await tap('Save');

    expect(storage.writtenKeys).toHaveLength(1);
  });

  test('a retry stores the entry once', async () => {
    await saveInDoubt();

    await tap('Save');

    expect(entryRows()).toEqual([
      'Purchase of ₹100.00 on 7 Jan 2027, You owe ₹100.00',
    ]);
  });

  test('a later change builds on what was stored', async () => {
    const phone = await saveInDoubt();
    await tap('Back', 'Discard', 'Back');

    await addVendor('Gupta Dairy');
    await restart(phone);

    expect(vendorRows()).toEqual([
      'Gupta Dairy, Settled, no entries yet',
      'Metro Supplies, You owe ₹100.00, last entry 7 Jan 2027',
    ]);
  });
});

describe('a retry of a change that was stored unseen', () => {
  async function openLedgerThatLosesAReply() {
    const { storage } = await openLedger();
    storage.nextReply.fail();
    storage.nextRead.fail();
  }

  test('drops a payment that was taken off the form', async () => {
    await openLedgerThatLosesAReply();
    await tap('+ Purchase');
    await fill('Amount', '100');
    await tap('All of it', 'Save');

    await fill('Paid on the spot', '');
    await tap('Save');

    expect(balance()).toHaveTextContent('You owe ₹100.00');
  });

  test('offers no Undo, as the old records are gone', async () => {
    await openLedgerThatLosesAReply();

    await tap('More', 'Delete vendor', 'Delete', 'Delete');

    expect(screen.getByText('Vendor deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('when a failed write finds storage emptied,', () => {
  async function saveOnEmptiedStorage() {
    const phone = await openLedger(springLedger());
    phone.storage.values.clear();
    phone.storage.nextWrite.fail();
    await addEntry('+ Purchase', '100');
    return phone;
  }

  test('the form advises a backup', async () => {
    await saveOnEmptiedStorage();

    expect(
      screen.getByText(/The stored book is damaged, so send a backup now$/),
    ).toBeOnTheScreen();
  });

  test('that backup holds the whole book', async () => {
    const { files, sharer } = await saveOnEmptiedStorage();

    await tap('Back', 'Discard', 'Back', 'Settings', 'Send a backup');

    expect(files.get(sharer.sheets[0].path)).toContain(
      '"entryCount":4,"netMinor":130000',
    );
  });
});
