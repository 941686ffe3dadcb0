import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import {
  addEntry,
  control,
  launch,
  launchWith,
  openLedger,
  tap,
} from '../support/user';

function keyboard(event) {
  const endCoordinates = { height: 260, screenY: 480 };
  act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}

function roomUnder(element) {
  const padding =
    typeof element.type === 'string'
      ? StyleSheet.flatten(element.props.style)?.paddingBottom
      : 0;
  return (padding ?? 0) + (element.parent ? roomUnder(element.parent) : 0);
}

afterEach(() => keyboard('keyboardDidHide'));

test('Save moves above a keyboard that opens', async () => {
  await launchWith();
  await tap('Add vendor');

  keyboard('keyboardDidShow');

  expect(roomUnder(control('Save'))).toBe(260);
});

test('Save stands above a keyboard left open by the screen before', async () => {
  await launchWith();
  keyboard('keyboardDidShow');

  await tap('Add vendor');

  expect(roomUnder(control('Save'))).toBe(260);
});

test('Save moves back down when that keyboard closes', async () => {
  await launchWith();
  keyboard('keyboardDidShow');
  await tap('Add vendor');

  keyboard('keyboardDidHide');

  expect(roomUnder(control('Save'))).toBe(0);
});

test('a toast stands above the keyboard', async () => {
  await openLedger();
  await addEntry('+ Purchase', '5', 'Save and add another');

  keyboard('keyboardDidShow');

  expect(roomUnder(screen.getByText(/^Saved the/))).toBe(260);
});

test("setup's welcome makes way for the keyboard", async () => {
  await launch();

  keyboard('keyboardDidShow');

  expect(screen.queryByText('Know what you owe every vendor.')).toBeNull();
});

test("the ledger's buttons make way for the keyboard, and come back", async () => {
  await openLedger();

  keyboard('keyboardDidShow');
  expect(screen.queryByText('+ Purchase')).toBeNull();

  keyboard('keyboardDidHide');
  expect(screen.getByText('+ Purchase')).toBeVisible();
});
