// What a shop owner does to the real root component, and what they see.
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../src/app/App';
import { createAppStore } from '../../src/state/store';
import { fakePhone } from '../fakes/fakePhone';
import { springLedger, storedBook } from './builders';

export async function wait(milliseconds = 50) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launch(phone = fakePhone()) {
  render(<App services={phone} store={createAppStore(phone)} />);
  await wait();
  return phone;
}

export async function restart(phone) {
  screen.unmount();
  await launch(phone);
}

export async function returnToApp() {
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  await wait();
}

export function launchWith(...ledgers) {
  return launch(fakePhone(storedBook(ledgers)));
}

export async function openLedger(ledger = {}, locale = 'en-IN') {
  const phone = await launch(fakePhone(storedBook([ledger]), locale));
  await tap(/^Metro Supplies,/);
  return phone;
}

export async function openStatement(ledger = springLedger()) {
  const phone = await openLedger(ledger);
  await tap('Statement');
  return phone;
}

/** Of two controls with one name, the one drawn last is on top. */
export function control(name) {
  return screen.getAllByRole(/button|radio/, { name }).at(-1);
}

export async function tap(...names) {
  for (const name of names) {
    await userEvent.press(control(name));
    await wait();
  }
}

/** Two taps that both land before the screen has drawn the first. */
export async function doubleTap(name) {
  const button = control(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await wait();
}

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function pickDay(label, day) {
  await tap(label);
  await fill('Calendar', day);
}

export async function turnWheel(label, value) {
  await tap(label);
  const wheel = screen.getByLabelText(`${label} choices`);
  const newIndex = wheel.props.items.findIndex(item => item.value === value);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: value, newIndex } });
}

export async function pickChoice(label, value) {
  await turnWheel(label, value);
  await tap('Done');
}

export async function setUpBusiness(name) {
  await fill('Business name', name);
  await tap('Save');
}

export async function addVendor(name, openingBalance = '') {
  await tap('Add vendor');
  await fill('Name', name);
  await fill('Opening balance', openingBalance);
  await tap('Save');
}

export async function addEntry(button, amount, saveButton = 'Save') {
  await tap(button);
  await fill('Amount', amount);
  await tap(saveButton);
}

export async function deleteAllData() {
  await tap('Settings', 'Delete all data');
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete all data');
}

/** The spoken names that match, from the top of the screen down. */
export function spoken(pattern) {
  // A recycled row keeps its place in the tree and is moved by its cell's `top`.
  const topOf = node =>
    node ? (node.props.layout?.y ?? topOf(node.parent)) : 0;
  return screen
    .queryAllByLabelText(pattern)
    .sort((a, b) => topOf(a) - topOf(b))
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export const balance = () => screen.getByLabelText(/^Balance/);
export const entryRows = () => spoken(/(Purchase|Payment) of /);
export const runningBalances = () =>
  entryRows().map(row => row.split(', ').at(-1));
export const owing = (...amounts) =>
  amounts.map(amount => `You owe ₹${amount}.00`);
export const ledgerTotals = () => spoken(/^(Purchases|Payments) /);
export const vendorRows = () => spoken(/, (last entry|no entries yet)/);
export const vendorNames = () => vendorRows().map(row => row.split(', ')[0]);
