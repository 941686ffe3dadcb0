import { screen } from '@testing-library/react-native';
import { springLedger } from '../support/builders';
import {
  control,
  fill,
  launchWith,
  openLedger,
  restart,
  setUpBusiness,
  tap,
  vendorRows,
} from '../support/user';

async function confirmWith(word) {
  await tap('Settings', 'Delete all data');
  await fill('Type DELETE to confirm', word);
}

test('the screen counts what will go', async () => {
  await launchWith(springLedger());

  await tap('Settings', 'Delete all data');

  expect(
    screen.getByText(
      'Your business details, 1 vendor, 4 entries and the PDFs and copies kept in this app will be removed.',
    ),
  ).toBeVisible();
});

test.each(['', 'delete', 'DELETE IT'])(
  '%j does not enable the button',
  async word => {
    await launchWith();

    await confirmWith(word);

    expect(control('Delete all data')).toBeDisabled();
  },
);

test('spaces around DELETE are ignored', async () => {
  await launchWith();

  await confirmWith(' DELETE ');

  expect(control('Delete all data')).toBeEnabled();
});

test('Back does not leave the screen during the wipe', async () => {
  const { storage } = await launchWith(springLedger());
  await confirmWith('DELETE');
  storage.nextWrite.hold();
  await tap('Delete all data');

  await tap('Back');

  expect(screen.getByLabelText('Type DELETE to confirm')).toBeVisible();
});

test('no screen of the old book stays mounted behind setup', async () => {
  await launchWith(springLedger());
  await confirmWith('DELETE');

  await tap('Delete all data');

  expect(
    screen.queryAllByText(/Sharma|Metro|₹/, { includeHiddenElements: true }),
  ).toEqual([]);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('');
});

test('the next owner finds nothing of the old book', async () => {
  const phone = await openLedger(springLedger());
  await tap('Statement', 'Save PDF', 'Back', 'Back');
  await confirmWith('DELETE');
  await tap('Delete all data');

  await setUpBusiness('New Owner');
  await restart(phone);
  await tap('Search entries');

  expect(screen.getByText('No entries yet')).toBeVisible();
  expect(JSON.stringify([...phone.storage.values, ...phone.files])).not.toMatch(
    /Sharma|Metro|Rice/i,
  );
});

describe.each([
  ['a PDF', phone => phone.sharer.nextFileWork],
  ['the keys', phone => phone.storage.nextWrite],
])('when %s cannot be removed', (_part, stepOf) => {
  async function failToDelete() {
    const phone = await launchWith(springLedger());
    await confirmWith('DELETE');
    stepOf(phone).fail();
    await tap('Delete all data');
    return phone;
  }

  test('the app says so', async () => {
    await failToDelete();

    expect(
      screen.getByText('Could not delete your data, try again'),
    ).toBeOnTheScreen();
  });

  test('the book stays whole', async () => {
    await restart(await failToDelete());

    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹1,300.00, last entry 31 Mar 2026',
    ]);
  });

  test('the next try works', async () => {
    const { storage } = await failToDelete();

    await tap('Delete all data');

    expect(storage.values.size).toBe(0);
  });
});
