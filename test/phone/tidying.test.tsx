import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device, fileLibrary, pdfLibrary } from '../fakes/nativeLibraries';
import { BACKUP_V1 } from '../support/backups';
import { deleteAllData, tap } from '../support/user';
import { startApp, startWith } from './startApp';

async function leavePdfsEverywhere() {
  await startWith({});
  await tap(/^Metro Supplies,/, 'Statement', 'Save PDF', 'Back', 'Back');
  await pdfLibrary.generatePDF({ html: 'Left over', fileName: 'left' });
}

test('a launch clears shared PDFs and leftovers, and keeps the saved one', async () => {
  await leavePdfsEverywhere();

  screen.unmount();
  await startApp();

  expect(device.files(/\.pdf$/)).toEqual([expect.stringMatching(/documents/i)]);
});

test('a launch keeps the book, saved PDFs and the safety copy out of iCloud, where there is one', async () => {
  await startWith();

  expect(device.outOfBackup).toEqual(
    {
      android: [],
      ios: [
        '/library/Application Support',
        '/documents',
        '/library/Application Support/safety-copy',
      ],
    }[Platform.OS],
  );
});

describe('"Delete all data"', () => {
  test('removes every PDF, even one moved to a subfolder', async () => {
    await leavePdfsEverywhere();
    await fileLibrary.mkdir('/documents/.Trash');
    device.disk.set('/documents/.Trash/Old.PDF', 'February');

    await deleteAllData();

    expect(device.files()).toEqual([]);
  });

  test("removes a backup that was saved into the app's folder under another name", async () => {
    await startWith();
    device.disk.set('/documents/My shop.txt', BACKUP_V1);

    await deleteAllData();

    expect(device.files()).toEqual([]);
  });

  test('removes a backup that was sent, and a file that was picked', async () => {
    await startWith({});
    device.picked = BACKUP_V1;
    await tap('Settings', 'Send a backup', 'Restore a backup', 'Back', 'Back');

    await deleteAllData();

    expect(device.files()).toEqual([]);
  });

  test('leaves a file that the system keeps in the cache', async () => {
    await startWith();
    device.disk.set('/cache/not-ours.bin', '');

    await deleteAllData();

    expect(device.files()).toEqual(['/cache/not-ours.bin']);
  });

  test('fails when a saved PDF will not go', async () => {
    await leavePdfsEverywhere();
    device.undeletable.add(device.files(/documents.*\.pdf$/i)[0]);

    await deleteAllData();

    expect(
      screen.getByText('Could not delete your data, try again'),
    ).toBeOnTheScreen();
  });
});
