import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device, resetDevice } from '../fakes/nativeLibraries';
import { aVendor } from '../support/builders';
import { pageText } from '../support/pageText';
import { addEntry, addVendor, setUpBusiness, tap } from '../support/user';
import { startApp, startWith } from './startApp';

async function openStatement(name = 'Metro Supplies') {
  await startWith({ vendor: aVendor({ name }) });
  await tap(/no entries yet$/, 'Statement');
}

test('the app runs from setup to a shared statement', async () => {
  resetDevice();
  await startApp();

  await setUpBusiness('Sharma Traders');
  await addVendor('Metro Supplies', '500');
  await tap(/^Metro Supplies,/);
  await addEntry('+ Payment', '500');
  await tap('Statement', 'Share PDF');

  expect(pageText(device.sheets[0].content)).toContain(
    'As of 7 Jan 2027, the account is settled',
  );
});

test.each([
  ['Metro Supplies', 'Statement - Metro Supplies - to 2027-01-07.pdf'],
  ['50% Off #1?', 'Statement - 50 Off 1 - to 2027-01-07.pdf'],
  ['गुप्ता 🌾', 'Statement - गुप्ता 🌾 - to 2027-01-07.pdf'],
])("%s's statement reaches the sheet as %s", async (vendorName, name) => {
  await openStatement(vendorName);

  await tap('Share PDF');

  expect(device.sheets).toMatchObject([
    { name, type: 'application/pdf', saveToFiles: false },
  ]);
});

test('only Android takes its margin from the page itself', async () => {
  await openStatement();

  await tap('Share PDF');

  expect(device.sheets[0].content.includes('@page')).toBe(
    { android: true, ios: false }[Platform.OS],
  );
});

test('sharing again leaves the file that another app may still be sending', async () => {
  await openStatement();

  await tap('Share PDF', 'Share PDF');

  expect(device.files(/\.pdf$/)).toHaveLength(2);
});

test.each(['Share PDF', 'Save PDF'])(
  'a cancelled "%s" shows no error',
  async button => {
    await openStatement();
    device.sheetOutcome = 'cancel';

    await tap(button);

    expect(device.sheets).toHaveLength(1);
    expect(screen.queryByText(/^Could not/)).toBeNull();
  },
);

test('a sheet that fails says so', async () => {
  await openStatement();
  device.sheetOutcome = 'fail';

  await tap('Share PDF');

  expect(
    screen.getByText('Could not share the PDF, try again'),
  ).toBeOnTheScreen();
});

test('"Save PDF" opens the sheet for saving', async () => {
  await openStatement();

  await tap('Save PDF');

  expect(device.sheets).toMatchObject([{ saveToFiles: true }]);
});

test('saving twice keeps both copies', async () => {
  await openStatement();

  await tap('Save PDF', 'Save PDF');

  expect(
    device.files(/documents.*\.pdf$/i).map(path => path.split('/').at(-1)),
  ).toEqual([
    'Statement - Metro Supplies - to 2027-01-07.pdf',
    'Statement - Metro Supplies - to 2027-01-07 (2).pdf',
  ]);
});

test('saving on a full disk says so, and opens no sheet', async () => {
  await openStatement();
  device.isFull = true;

  await tap('Save PDF');

  expect(
    screen.getByText('Could not make the PDF, try again'),
  ).toBeOnTheScreen();
  expect(device.sheets).toEqual([]);
});
