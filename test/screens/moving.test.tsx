import { screen } from '@testing-library/react-native';
import { aPurchase, aVendor } from '../support/builders';
import {
  fill,
  launchWith,
  restart,
  tap,
  vendorNames,
  vendorRows,
} from '../support/user';

async function openMilk() {
  const phone = await launchWith(
    {
      entries: [
        aPurchase(500_00, '2027-01-02'),
        aPurchase(88_00, '2027-01-05'),
      ],
    },
    {
      vendor: aVendor({
        id: 'gupta',
        name: 'Gupta Dairy',
        openingBalanceMinor: 12_00,
      }),
    },
  );
  await tap(/^Metro Supplies,/, /^Purchase of ₹88.00/);
  return phone;
}

const chooseGupta = () => tap('Vendor', /^Gupta Dairy,/);

test('a move updates both vendors', async () => {
  const phone = await openMilk();

  await chooseGupta();
  await tap('Save');

  await restart(phone);
  expect(vendorRows()).toEqual([
    'Gupta Dairy, You owe ₹100.00, last entry 5 Jan 2027',
    'Metro Supplies, You owe ₹500.00, last entry 2 Jan 2027',
  ]);
});

test('a move says where the entry went', async () => {
  await openMilk();

  await chooseGupta();
  await tap('Save');

  expect(screen.getByText('Moved to Gupta Dairy')).toBeOnTheScreen();
});

test('the list of vendors can be searched', async () => {
  await openMilk();
  await tap('Vendor');

  await fill('Search vendors', 'dairy');

  expect(vendorNames()).toEqual(['Gupta Dairy']);
});

test("the form keeps what was typed, and shows the chosen vendor's balance", async () => {
  await openMilk();
  await fill('Amount', '90');

  await chooseGupta();

  expect(
    screen.getByText('After this ₹90.00 purchase: You owe ₹102.00'),
  ).toBeVisible();
});

test('a move whose write fails leaves the entry where it was', async () => {
  const { storage } = await openMilk();
  await chooseGupta();
  storage.nextWrite.fail();

  await tap('Save', 'Back', 'Discard', 'Back');

  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹588.00, last entry 5 Jan 2027',
    'Gupta Dairy, You owe ₹12.00, no entries yet',
  ]);
});
