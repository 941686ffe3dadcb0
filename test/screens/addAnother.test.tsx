// "Save and add another"
import { screen } from '@testing-library/react-native';
import {
  addEntry,
  balance,
  entryRows,
  fill,
  openLedger,
  pickDay,
  tap,
  wait,
} from '../support/user';

async function saveOneAndStay() {
  await openLedger();
  await tap('+ Payment');
  await pickDay('Date', '2026-12-20');
  await fill('Amount', '40');
  await fill('Note', 'Cash');
  await fill('Reference number', 'R1');
  await tap('Save and add another');
}

test('it confirms what it saved', async () => {
  await saveOneAndStay();

  expect(
    screen.getByText('Saved the ₹40.00 payment of 20 Dec 2026'),
  ).toBeOnTheScreen();
});

test('it keeps the type and date, and clears the rest', async () => {
  await saveOneAndStay();

  await fill('Amount', '60');
  await tap('Save');

  expect(entryRows()).toEqual([
    'Payment of ₹60.00 on 20 Dec 2026, Advance paid ₹100.00',
    'Payment of ₹40.00 on 20 Dec 2026, Cash · R1, Advance paid ₹40.00',
  ]);
});

test('it keeps what is typed for the next bill during a slow write', async () => {
  const { storage } = await openLedger();
  const finishWrite = storage.nextWrite.hold();
  await addEntry('+ Purchase', '40', 'Save and add another');

  await fill('Amount', '12');
  finishWrite();
  await wait();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('it puts the input back, still guarded, when the write fails', async () => {
  const { storage } = await openLedger();
  storage.nextWrite.fail();

  await addEntry('+ Purchase', '40', 'Save and add another');
  await tap('Back', 'Cancel');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
});

test('it does not fault the next amount while it is half typed', async () => {
  await saveOneAndStay();

  await fill('Amount', '0.');

  expect(screen.queryByText(/^Enter at least/)).toBeNull();
});

test('it lets the cleared form be left without a question', async () => {
  await saveOneAndStay();

  await tap('Back');

  expect(balance()).toHaveTextContent('Advance paid ₹40.00');
});

test('Save then closes the untouched form', async () => {
  await saveOneAndStay();

  await tap('Save');

  expect(balance()).toHaveTextContent('Advance paid ₹40.00');
});

test('Save still asks for an amount once a note is typed', async () => {
  await saveOneAndStay();
  await fill('Note', 'Cheque');

  await tap('Save');

  expect(screen.getByText('Enter an amount')).toBeVisible();
});

test('a second tap shows no error', async () => {
  await saveOneAndStay();

  await tap('Save and add another');

  expect(screen.queryByText('Enter an amount')).toBeNull();
});

describe('a bill typed during a write that fails', () => {
  async function typeDuringFailure() {
    const { storage } = await openLedger();
    await addEntry('+ Purchase', '100', 'Save and add another');
    const endWrite = storage.nextWrite.hold();
    await fill('Amount', '40');
    await tap('Save and add another');
    await fill('Amount', '12');
    endWrite(Promise.reject(new Error('Disk full')));
    await wait();
  }

  test('comes back once the failed bill is saved', async () => {
    await typeDuringFailure();

    await tap('Save');

    expect(
      screen.getByText('After this ₹12.00 purchase: You owe ₹152.00'),
    ).toBeVisible();
  });

  test('comes back if the failed bill is erased', async () => {
    await typeDuringFailure();

    await fill('Amount', '');
    await tap('Save');

    expect(
      screen.getByText('After this ₹12.00 purchase: You owe ₹112.00'),
    ).toBeVisible();
  });
});
