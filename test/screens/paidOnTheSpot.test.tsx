import { screen } from '@testing-library/react-native';
import { aPurchase } from '../support/builders';
import {
  balance,
  doubleTap,
  entryRows,
  fill,
  openLedger,
  pickChoice,
  pickDay,
  tap,
} from '../support/user';

async function typeBill(amount, paid) {
  const phone = await openLedger();
  await tap('+ Purchase');
  await fill('Amount', amount);
  await fill('Paid on the spot', paid);
  return phone;
}

test('the payment follows its purchase, with the same date and reference', async () => {
  await typeBill('1,000', 'Rs. 400/-');
  await pickDay('Date', '2027-01-02');
  await fill('Note', 'Rice');
  await fill('Reference number', 'INV-7');

  await tap('Save');

  expect(entryRows()).toEqual([
    'Payment of ₹400.00 on 2 Jan 2027, INV-7, You owe ₹600.00',
    'Purchase of ₹1,000.00 on 2 Jan 2027, Rice · INV-7, You owe ₹1,000.00',
  ]);
});

test('"All of it" settles the bill', async () => {
  await typeBill('1,000', '');

  await tap('All of it', 'Save');

  expect(entryRows()[0]).toBe('Payment of ₹1,000.00 on 7 Jan 2027, Settled');
});

test.each([
  ['1200', 'Advance paid ₹200.00'],
  ['0', 'You owe ₹1,000.00'],
])('%s paid on a bill of 1,000 leaves "%s"', async (paid, left) => {
  await typeBill('1000', paid);

  await tap('Save');

  expect(balance()).toHaveTextContent(left);
});

test('the line under Amount gives the balance after both', async () => {
  await typeBill('1000', '400');

  expect(
    screen.getByText(
      'After ₹1,000.00 bought and ₹400.00 paid: You owe ₹600.00',
    ),
  ).toBeVisible();
});

test('an amount that cannot be read stops both', async () => {
  const { storage } = await typeBill('1000', '4k');

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^That is not an amount/);
  expect(storage.writtenKeys).toEqual([]);
});

test('two taps on Save store both once, in one write', async () => {
  const { storage } = await typeBill('1000', '400');

  await doubleTap('Save');

  expect(entryRows()).toHaveLength(2);
  expect(storage.writtenKeys).toHaveLength(1);
});

test.each([
  [['Back', 'Discard'], 'Settled'],
  [['Save'], 'You owe ₹600.00'],
])('after a failed write, %j leaves "%s"', async (taps, left) => {
  const { storage } = await typeBill('1000', '400');
  storage.nextWrite.fail();
  await tap('Save');

  await tap(...taps);

  expect(balance()).toHaveTextContent(left);
});

test('"Save and add another" does not carry it over to the next bill', async () => {
  await typeBill('1000', '400');

  await tap('Save and add another');

  expect(screen.getByLabelText('Paid on the spot')).toHaveDisplayValue('');
});

test.each(['400', '4k'])(
  '%s has no effect once the type is Payment',
  async paid => {
    await typeBill('1000', paid);

    await pickChoice('Type', 'payment');
    await tap('Save');

    expect(entryRows()).toEqual([
      'Payment of ₹1,000.00 on 7 Jan 2027, Advance paid ₹1,000.00',
    ]);
  },
);

test.each(['+ Payment', /^Purchase of/])(
  'the form behind %s has no such field',
  async button => {
    await openLedger({ entries: [aPurchase(100)] });

    await tap(button);

    expect(screen.queryByLabelText('Paid on the spot')).toBeNull();
  },
);
