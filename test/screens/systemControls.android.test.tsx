import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PhoneDayPicker } from '../../src/phone/PhoneDayPicker';
import { fakePhone } from '../fakes/fakePhone';
import { storedBook } from '../support/builders';
import {
  balance,
  control,
  fill,
  launch,
  openLedger,
  tap,
  wait,
} from '../support/user';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function pressSystemBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait();
}

describe('the date dialog', () => {
  const lastDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  async function openDialog() {
    DateTimePickerAndroid.open.mockClear();
    await launch({ ...fakePhone(storedBook([{}])), DayPicker: PhoneDayPicker });
    await tap(/^Metro Supplies,/, '+ Purchase', 'Date');
  }

  test('opens once, on local noon, and ends with tomorrow', async () => {
    await openDialog();

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
      [
        {
          value: new Date('2027-01-07T12:00+05:30'),
          maximumDate: new Date('2027-01-08T23:59:59.999+05:30'),
        },
      ],
    ]);
  });

  test('gives the local day that was picked', async () => {
    setTimeZone('Pacific/Kiritimati');
    await openDialog();

    await act(async () =>
      lastDialog().onValueChange({}, new Date('2026-03-01T12:00+14:00')),
    );

    expect(control('Date')).toHaveAccessibilityValue({ text: '1 Mar 2026' });
  });

  test('opens again after a cancel', async () => {
    await openDialog();
    act(() => lastDialog().onDismiss());

    await tap('Date');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
  });

  test('says when it cannot open', async () => {
    await openDialog();

    act(() => lastDialog().onError(new Error('No activity')));

    expect(
      screen.getByText('Could not open the calendar, try again'),
    ).toBeOnTheScreen();
  });
});

test('the type picker changes the type with no sheet', async () => {
  await openLedger();
  await tap('+ Purchase');

  fireEvent(screen.getByLabelText('Type'), 'select', {
    nativeEvent: { position: 1 },
  });
  await wait();

  expect(screen.getByText('New payment')).toBeVisible();
});

test('back closes a sheet before its screen', async () => {
  await openLedger();
  await tap('Filter');

  await pressSystemBack();

  expect(screen.queryByText('Filter entries')).toBeNull();
  expect(balance()).toBeVisible();
});

test('back asks before leaving a changed form', async () => {
  await openLedger();
  await tap('+ Purchase');
  await fill('Amount', '42');

  await pressSystemBack();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
