import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device, resetDevice } from '../fakes/nativeLibraries';
import { BACKUP_V1 } from '../support/backups';
import { aPurchase, aVendor } from '../support/builders';
import { storedRecords } from '../support/storedRecords';
import {
  addVendor,
  returnToApp,
  tap,
  vendorNames,
  wait,
} from '../support/user';
import { startApp, startWith } from './startApp';

const ledger = {
  vendor: aVendor({ name: 'गुप्ता 🌾', lastEntryAt: '2027-01-05' }),
  entries: [aPurchase(500_00, '2027-01-05', { note: 'دقيق\n"12" é' })],
};

async function sendBackup(habits = {}) {
  await startWith(ledger);
  Object.assign(device, habits);
  await tap('Settings', 'Send a backup');
  await wait(1000);
}

async function pickOnNewPhone(habits) {
  resetDevice();
  await startApp();
  Object.assign(device, habits);
  await tap('Restore a backup');
}

test('a backup takes every record to a new phone', async () => {
  await sendBackup();
  const before = storedRecords(device.storage);
  screen.unmount();

  await pickOnNewPhone({ picked: device.sheets[0].content });
  await tap('Restore');

  expect(storedRecords(device.storage)).toEqual(before);
});

test.each([
  ['pick', { android: true, ios: true }],
  ['cancel', { android: true, ios: false }],
  ['never', { android: true, ios: false }],
  ['fail', { android: false, ios: false }],
])(
  'a sheet whose outcome is "%s" counts as a backup on %j',
  async (sheetOutcome, counts) => {
    await sendBackup({ sheetOutcome });

    expect(screen.queryByText(/^Last made/) !== null).toBe(counts[Platform.OS]);
  },
);

test('a full disk leaves no backup to offer', async () => {
  await sendBackup({ isFull: true });

  expect(
    screen.getByText('Could not make the backup. Is the phone full?'),
  ).toBeOnTheScreen();
  expect([...device.sheets, ...device.files(/cache/)]).toEqual([]);
});

test('a cancelled pick stays on setup', async () => {
  await pickOnNewPhone({ picked: null });

  expect(screen.getByLabelText('Business name')).toBeVisible();
});

test.each([{ isPickedFileDownloaded: false }, { isFull: true }])(
  'a file that cannot be brought in (%j) says so',
  async habits => {
    await pickOnNewPhone({ picked: BACKUP_V1, ...habits });

    expect(screen.getByText('Could not read this file')).toBeVisible();
  },
);

describe('the safety copy', () => {
  async function addVendorAndReturnTomorrow(habits = {}) {
    await startWith(ledger);
    await addVendor('City Packaging');
    Object.assign(device, habits);
    jest.setSystemTime(new Date('2027-01-08T08:05'));
    await returnToApp();
  }

  test('is one file, in a folder that no other app sees', async () => {
    await addVendorAndReturnTomorrow();

    expect(device.files()).toEqual([
      {
        android: '/documents/safety-copy/2',
        ios: '/library/Application Support/safety-copy/2',
      }[Platform.OS],
    ]);
  });

  test.each([
    [{ isFull: false }, ['City Packaging', 'गुप्ता 🌾']],
    [{ isFull: true }, ['गुप्ता 🌾']],
  ])('made on a disk that is %j brings back %j', async (habits, names) => {
    await addVendorAndReturnTomorrow(habits);
    device.storage.values.clear();
    screen.unmount();
    await startApp();

    await tap(/^Restore the copy/, 'Restore');

    expect(vendorNames()).toEqual(names);
  });
});
