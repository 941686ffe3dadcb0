import { screen } from '@testing-library/react-native';
import { aPayment, aPurchase } from '../support/builders';
import { entryRows, fill, openLedger, tap } from '../support/user';

const entries = [
  aPurchase(88_50, '2027-01-05', { note: 'Milk', reference: 'D-5' }),
  aPayment(50_00, '2027-01-06'),
  aPurchase(11_50, '2027-01-02', { note: 'Curd, entered late' }),
];

test("it repeats the latest purchase's amount and note, and not its reference or date", async () => {
  await openLedger({ entries });

  await tap('+ Purchase', 'Same as last', 'Save');

  expect(entryRows()[0]).toBe(
    'Purchase of ₹88.50 on 7 Jan 2027, Milk, You owe ₹138.50',
  );
});

test('it leaves a note that was typed', async () => {
  await openLedger({ entries });
  await tap('+ Purchase');
  await fill('Note', 'Toned milk');

  await tap('Same as last');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Toned milk');
});

test.each([
  ['once an amount is typed', entries, '+ Purchase', '5'],
  ['on a payment', entries, '+ Payment', ''],
  ['on an edit', entries, /^Purchase of ₹11.50/, ''],
  ['before the first purchase', [aPayment(100)], '+ Purchase', ''],
])('it is not offered %s', async (_when, stored, button, amount) => {
  await openLedger({ entries: stored });
  await tap(button);

  await fill('Amount', amount);

  expect(screen.queryByText('Same as last')).toBeNull();
});
