import { screen } from '@testing-library/react-native';
import { aPurchase } from '../support/builders';
import {
  addEntry,
  control,
  entryRows,
  fill,
  openLedger,
  pickDay,
  restart,
  tap,
  vendorRows,
} from '../support/user';

async function savePurchaseDated(day) {
  await openLedger();
  await tap('+ Purchase');
  await fill('Amount', '10');
  await pickDay('Date', day);
  await tap('Save');
}

// The instants are given in UTC, so each case holds only if its zone is really in force.
test.each([
  ['Asia/Kolkata', '00:05', '2026-02-28T18:35Z'],
  ['Asia/Kolkata', '23:55', '2026-03-01T18:25Z'],
  ['America/Los_Angeles', '00:05', '2026-03-01T08:05Z'],
  ['America/Los_Angeles', '23:55', '2026-03-02T07:55Z'],
  ['Pacific/Kiritimati', '00:05', '2026-02-28T10:05Z'],
  ['Pacific/Kiritimati', '23:55', '2026-03-01T09:55Z'],
])(
  'in %s, an entry saved on 1 March at %s falls in March',
  async (zone, _time, instant) => {
    setTimeZone(zone);
    jest.setSystemTime(new Date(instant));
    await openLedger();

    await addEntry('+ Purchase', '10');
    await tap('Filter', 'This month', 'Apply');

    expect(entryRows()).toEqual([
      'Purchase of ₹10.00 on 1 Mar 2026, You owe ₹10.00',
    ]);
    expect(screen.getByText('March 2026')).toBeOnTheScreen();
  },
);

test('a date stays the same when the phone changes zone', async () => {
  setTimeZone('Pacific/Kiritimati');
  const phone = await openLedger();
  await addEntry('+ Purchase', '10');

  setTimeZone('America/Los_Angeles');
  await restart(phone);

  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹10.00, last entry 7 Jan 2027',
  ]);
});

test('an app left open overnight offers the new day', async () => {
  jest.setSystemTime(new Date('2027-01-07T23:50'));
  await openLedger();

  jest.setSystemTime(new Date('2027-01-08T00:10'));
  await tap('+ Purchase');

  expect(control('Date')).toHaveAccessibilityValue({ text: '8 Jan 2027' });
});

test("after travel, a new entry takes the day of the phone's new zone", async () => {
  await openLedger();
  // As on Hermes: Date stays in Kolkata, and only formatters follow the phone.
  const inLosAngeles = jest
    .spyOn(Date.prototype, 'toLocaleDateString')
    .mockImplementation(locale =>
      new Intl.DateTimeFormat(locale, {
        timeZone: 'America/Los_Angeles',
      }).format(Date.now()),
    );

  await tap('+ Purchase');
  inLosAngeles.mockRestore();

  expect(control('Date')).toHaveAccessibilityValue({ text: '6 Jan 2027' });
});

test('tomorrow is saved', async () => {
  await savePurchaseDated('2027-01-08');

  expect(entryRows()).toEqual([
    'Purchase of ₹10.00 on 8 Jan 2027, You owe ₹10.00',
  ]);
});

test('the day after tomorrow is refused', async () => {
  await savePurchaseDated('2027-01-09');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Pick a date no later than tomorrow',
  );
});

test('an entry stays editable when the clock is set back', async () => {
  jest.setSystemTime(new Date('2020-01-01T10:00'));
  await openLedger({ entries: [aPurchase(10_00, '2027-01-05')] });

  await tap(/^Purchase of/);
  await fill('Amount', '20');
  await tap('Save');

  expect(entryRows()).toEqual([
    'Purchase of ₹20.00 on 5 Jan 2027, You owe ₹20.00',
  ]);
});
