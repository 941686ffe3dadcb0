import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import { BACKUP_V1, pickFile } from '../support/backups';
import { springLedger, storedBook } from '../support/builders';
import {
  addVendor,
  control,
  entryRows,
  launch,
  restart,
  spoken,
  tap,
  vendorRows,
  wait,
} from '../support/user';

const HEALTHY = storedBook([springLedger()]);
const DAMAGED = { ...HEALTHY, 'entries.1': '[{' };
const RESTORED = [
  'Metro Supplies, Advance paid ₹299.50, last entry 4 Jan 2027',
  'City Packaging, You owe ₹2,000.00, no entries yet',
];

async function pickBackupOn(storedValues, ...route) {
  const phone = await launch(fakePhone(storedValues));
  await tap(...route);
  await pickFile(phone, BACKUP_V1);
  return phone;
}

test('a picked backup shows what it holds, in its own currency', async () => {
  await pickFile(await launch(), BACKUP_V1.replace('INR', 'EUR'));

  expect(screen.getByText('शर्मा Traders')).toBeVisible();
  expect(screen.getByText('Backup made on 6 Jan 2027, 8:05 am')).toBeVisible();
  expect(spoken(/^(Holds|Last entry|Total payable)/)).toEqual([
    'Holds 2 vendors, 2 entries',
    'Last entry 4 Jan 2027',
    'Total payable €2,000.00',
  ]);
});

test.each([
  ['setup', {}, []],
  ['an unreadable book', DAMAGED, []],
  ['the settings of a book with no vendors', storedBook(), ['Settings']],
])('a backup is restored from %s', async (_where, storedValues, route) => {
  await pickBackupOn(storedValues, ...route);

  await tap('Restore');

  expect(vendorRows()).toEqual(RESTORED);
});

test('its entries come back in their order', async () => {
  await pickBackupOn({});

  await tap('Restore', /^Metro Supplies,/);

  expect(entryRows()).toEqual([
    'Payment of ₹2,000.00 on 4 Jan 2027, Advance paid ₹299.50',
    'Purchase of ₹1,200.50 on 4 Jan 2027, चावल, 2 bags · INV-104, You owe ₹1,700.50',
  ]);
});

test('a book that cannot be read is said to be replaced', async () => {
  await pickBackupOn(DAMAGED);

  expect(
    screen.getByText(/It may be newer, and it will be replaced/),
  ).toBeVisible();
});

test('a book from a newer Dueleaf is offered no restore', async () => {
  await launch(fakePhone({ settings: '{"schemaVersion":3}' }));

  expect(screen.queryByText(/^Restore/)).toBeNull();
});

test('once the check has found storage emptied, no change is written over the loss', async () => {
  const phone = await launch(fakePhone(HEALTHY));
  phone.storage.values.clear();
  await tap('Settings');
  await pickFile(phone, BACKUP_V1);
  await tap('Back', 'Back');

  await addVendor('Gupta Dairy');

  expect(phone.storage.writtenKeys).toEqual([]);
});

describe('a healthy book', () => {
  test('must be deleted first', async () => {
    await pickBackupOn(HEALTHY, 'Settings');

    expect(screen.getByText(/delete all data first/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('is left alone even if it could not be read until the last moment', async () => {
    const phone = fakePhone(HEALTHY);
    phone.storage.nextRead.fail();
    await launch(phone);
    phone.storage.nextRead.fail();
    await pickFile(phone, BACKUP_V1);

    await tap('Restore');

    expect(Object.fromEntries(phone.storage.values)).toEqual(HEALTHY);
  });
});

describe('a restore that has written its counts and no page', () => {
  async function restoreHalfway() {
    const phone = await pickBackupOn({});
    const { nextWrite } = phone.storage;
    let endWrite = nextWrite.hold();
    await tap('Restore');
    while (phone.storage.values.size === 0) {
      endWrite();
      endWrite = nextWrite.hold();
      await wait();
    }
    return { phone, endWrite };
  }

  test('shows its progress', async () => {
    await restoreHalfway();

    expect(screen.getByText('Restoring: 0%')).toBeVisible();
  });

  test('cannot be left', async () => {
    await restoreHalfway();

    await tap('Back');

    expect(control('Restore')).toBeBusy();
  });

  test('does not open as a whole book after a kill', async () => {
    const { phone } = await restoreHalfway();

    await restart(phone);

    expect(screen.getByText('Part of your book is missing')).toBeVisible();
  });

  test('says so when the disk is full', async () => {
    const { endWrite } = await restoreHalfway();

    endWrite(Promise.reject(new Error('Disk full')));
    await wait();

    expect(screen.getByText(/^Could not restore/)).toBeOnTheScreen();
  });

  test('can be run again', async () => {
    const { phone } = await restoreHalfway();
    await restart(phone);

    await pickFile(phone, BACKUP_V1);
    await tap('Restore');

    expect(vendorRows()).toEqual(RESTORED);
  });
});
