import { fireEvent, screen } from '@testing-library/react-native';
import { PhoneDayPicker } from '../../src/phone/PhoneDayPicker';
import { fakePhone } from '../fakes/fakePhone';
import { storedBook } from '../support/builders';
import { control, launch, tap } from '../support/user';

async function openCalendar(...route) {
  await launch({ ...fakePhone(storedBook([{}])), DayPicker: PhoneDayPicker });
  await tap(/^Metro Supplies,/, ...route);
  return screen.getByLabelText('Calendar');
}

function turnTo(calendar, instant) {
  fireEvent(calendar, 'change', {
    nativeEvent: { timestamp: Date.parse(instant) },
  });
}

test('the calendar opens on local noon and ends with tomorrow', async () => {
  const calendar = await openCalendar('+ Purchase', 'Date');

  expect(calendar.props).toMatchObject({
    date: Date.parse('2027-01-07T12:00+05:30'),
    maximumDate: Date.parse('2027-01-08T23:59:59.999+05:30'),
  });
});

test('a day with no midnight can be picked', async () => {
  setTimeZone('America/Santiago');
  turnTo(await openCalendar('+ Purchase', 'Date'), '2026-09-06T12:00-03:00');

  await tap('Done');
  expect(control('Date')).toHaveAccessibilityValue({ text: '6 Sep 2026' });

  await tap('Date');
  expect(screen.getByLabelText('Calendar')).toHaveProp(
    'date',
    Date.parse('2026-09-06T12:00-03:00'),
  );
});

test('closing the sheet without Done keeps the old day', async () => {
  turnTo(await openCalendar('+ Purchase', 'Date'), '2026-09-06T12:00+05:30');

  await tap('Close');

  expect(control('Date')).toHaveAccessibilityValue({ text: '7 Jan 2027' });
});

test('the calendar opens over the filter sheet and returns to it', async () => {
  turnTo(
    await openCalendar('Filter', 'Custom', 'From'),
    '2026-12-01T12:00+05:30',
  );

  await tap('Done');

  expect(control('From')).toHaveAccessibilityValue({ text: '1 Dec 2026' });
});
