import { screen } from '@testing-library/react-native';
import { aPurchase, springLedger } from '../support/builders';
import { balance, fill, openLedger, pickDay, tap } from '../support/user';

describe('a repeated reference', () => {
  test('gets a notice that names the earlier purchase', async () => {
    await openLedger(springLedger());
    await tap('+ Purchase');

    await fill('Reference number', 'inv-104');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The ₹1,000.00 purchase of 28 Feb 2026 already has this reference. You can still save.',
    );
  });

  test('can still be saved', async () => {
    await openLedger(springLedger());
    await tap('+ Purchase');
    await fill('Amount', '5');
    await fill('Reference number', 'inv-104');

    await tap('Save');

    expect(balance()).toHaveTextContent('You owe ₹1,305.00');
  });

  test.each([
    ['a payment for that bill', '+ Payment'],
    ['the bill itself', /INV-104/],
  ])('gets no notice on %s', async (_what, button) => {
    await openLedger(springLedger());
    await tap(button);

    await fill('Reference number', 'inv-104');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a repeated entry', () => {
  async function type(button, amount, day) {
    await openLedger({ entries: [aPurchase(88_00, '2027-01-05')] });
    await tap(button);
    await fill('Amount', amount);
    await pickDay('Date', day);
  }

  test('gets a notice', async () => {
    await type('+ Purchase', '88', '2027-01-05');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'There is already a ₹88.00 purchase of 5 Jan 2027. You can still save.',
    );
  });

  test('can still be saved', async () => {
    await type('+ Purchase', '88', '2027-01-05');

    await tap('Save');

    expect(balance()).toHaveTextContent('You owe ₹176.00');
  });

  test.each([
    ['another type', '+ Payment', '88', '2027-01-05'],
    ['another amount', '+ Purchase', '880', '2027-01-05'],
    ['another date', '+ Purchase', '88', '2027-01-06'],
    ['the entry itself', /^Purchase of/, '88', '2027-01-05'],
  ])('is not seen in %s', async (_what, button, amount, day) => {
    await type(button, amount, day);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a date over a year ago', () => {
  const notice = () =>
    screen.queryByText('That date is over a year ago. You can still save.');

  async function typePurchaseOn(day) {
    await openLedger();
    await tap('+ Purchase');
    await fill('Amount', '5');
    await pickDay('Date', day);
  }

  test.each([
    ['2026-01-06', true],
    ['2026-01-07', false],
  ])(
    'is noticed when %s is picked on 7 Jan 2027: %s',
    async (day, isNoticed) => {
      await typePurchaseOn(day);

      expect(notice() !== null).toBe(isNoticed);
    },
  );

  test('can still be saved', async () => {
    await typePurchaseOn('2020-01-01');

    await tap('Save');

    expect(balance()).toHaveTextContent('You owe ₹5.00');
  });

  test('gets no notice on an old entry that is opened', async () => {
    await openLedger({ entries: [aPurchase(100, '2020-01-01')] });

    await tap(/^Purchase of/);

    expect(notice()).toBeNull();
  });
});
