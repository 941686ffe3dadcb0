import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device, fileLibrary } from '../fakes/nativeLibraries';
import { deleteAllData, tap } from '../support/user';
import { startWith } from './startApp';

const FILE = 'Statement - Metro Supplies - to 2027-01-07.pdf';
const IN_DOCUMENTS = `/sdcard/Documents/Dueleaf/${FILE}`;
const savedPdfs = () => device.files(/documents.*\.pdf$/i);

async function openStatement({ apiLevel = 30 } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  await startWith({});
  await tap(/^Metro Supplies,/, 'Statement');
}

test.each([
  [30, IN_DOCUMENTS],
  [29, `/documents/${FILE}`],
])('at API level %i, "Save PDF" keeps %s', async (apiLevel, path) => {
  await openStatement({ apiLevel });

  await tap('Save PDF');

  expect(savedPdfs()).toEqual([path]);
});

test('a toast says where the copy went, and the sheet still opens', async () => {
  await openStatement();

  await tap('Save PDF');

  expect(screen.getByText('Saved in Documents/Dueleaf')).toBeOnTheScreen();
  expect(device.sheets).toHaveLength(1);
});

test("an earlier install's file of the same name does not block a save", async () => {
  await openStatement();
  device.foreign.add(IN_DOCUMENTS);

  await tap('Save PDF');

  expect(savedPdfs()).toEqual([
    expect.stringMatching(/2027-01-07 \(\w{4}\)\.pdf$/),
  ]);
});

test('a disk that fills up during the copy is left with no half file', async () => {
  await openStatement();
  jest.spyOn(fileLibrary, 'exists').mockImplementationOnce(async () => {
    device.isFull = true;
    return false;
  });

  await tap('Save PDF');

  expect(
    screen.getByText('Could not make the PDF, try again'),
  ).toBeOnTheScreen();
  expect(savedPdfs()).toEqual([]);
});

describe('"Delete all data"', () => {
  async function saveAndGoHome() {
    await openStatement();
    await tap('Save PDF', 'Back', 'Back');
  }

  test("removes PDFs from Documents and from the app's own folder", async () => {
    await saveAndGoHome();
    device.disk.set(
      `/documents/${FILE}`,
      'Saved before the phone was upgraded',
    );

    await deleteAllData();

    expect(device.files()).toEqual([]);
  });

  test('fails when a PDF in Documents will not go', async () => {
    await saveAndGoHome();
    device.undeletable.add(IN_DOCUMENTS);

    await deleteAllData();

    expect(
      screen.getByText('Could not delete your data, try again'),
    ).toBeOnTheScreen();
  });

  test("says that an earlier install's PDFs remain", async () => {
    await saveAndGoHome();

    await tap('Settings', 'Delete all data');

    expect(
      screen.getByText(
        /So do PDFs that an earlier install of Dueleaf left in Documents\/Dueleaf/,
      ),
    ).toBeVisible();
  });
});
