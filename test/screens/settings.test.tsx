import { screen } from '@testing-library/react-native';
import { aPayment, aVendor, springLedger } from '../support/builders';
import { pageText } from '../support/pageText';
import {
  control,
  launch,
  launchWith,
  pickChoice,
  restart,
  setUpBusiness,
  spoken,
  tap,
  turnWheel,
} from '../support/user';

async function saveCurrency(code, ...ledgers) {
  const phone = await launchWith(...ledgers);
  await tap('Settings');
  await pickChoice('Currency', code);
  await tap('Save');
  return phone;
}

test('setup needs a business name', async () => {
  await launch();

  await setUpBusiness('  ');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter your business name',
  );
});

test('setup takes the chosen currency', async () => {
  await launch();

  await pickChoice('Currency', 'EUR');
  await setUpBusiness('Sharma Traders');

  expect(spoken(/^Total payable/)).toEqual(['Total payable €0.00']);
});

test('the wheel changes nothing when its sheet is closed without Done', async () => {
  await launch();
  await turnWheel('Currency', 'USD');

  await tap('Close');

  expect(control('Currency')).toHaveAccessibilityValue({
    text: 'INR · Indian Rupee',
  });
});

test('a new business name lasts', async () => {
  const phone = await launchWith();
  await tap('Settings');

  await setUpBusiness('Sharma & Sons');
  await restart(phone);

  expect(screen.getByRole('heading', { name: 'Sharma & Sons' })).toBeVisible();
});

test('a new currency relabels amounts and converts nothing', async () => {
  await saveCurrency('USD', springLedger());

  await tap('Change', 'Back');

  expect(spoken(/^Total payable/)).toEqual(['Total payable $1,300.00']);
});

test('with vendors, a new currency waits for a confirmation', async () => {
  const { storage } = await saveCurrency('USD', springLedger());

  expect(screen.getByText(/Nothing is converted/)).toBeVisible();
  expect(storage.writtenKeys).toEqual([]);
});

test('with no vendors, a new currency is saved at once', async () => {
  await saveCurrency('USD');

  await tap('Back');

  expect(spoken(/^Total payable/)).toEqual(['Total payable $0.00']);
});

test("the summary has every vendor's figures, then the totals", async () => {
  const city = {
    vendor: aVendor({ id: 'city', name: 'City', phone: '555 0101' }),
    entries: [aPayment(20_00, '2027-01-01', { vendorId: 'city' })],
  };
  const { files, sharer } = await launchWith(springLedger(), city);

  await tap('Settings', 'Export all data (PDF)');

  expect(pageText(files.get(sharer.sheets[0].path))).toContain(
    'City 555 0101 0.00 0.00 20.00 20.00 adv. Metro Supplies 500.00 1,200.00 400.00 1,300.00 Total payable 1,300.00 Advances paid ₹20.00',
  );
});
