import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import bookV1 from '../fixtures/book-v1.json';
import { springLedger, storedBook } from '../support/builders';
import {
  entryRows,
  fill,
  launch,
  tap,
  vendorNames,
  vendorRows,
  wait,
} from '../support/user';

const book = storedBook([springLedger()]);

test('only the mark shows until the book is read', async () => {
  const phone = fakePhone(book);
  const finishRead = phone.storage.nextRead.hold();

  await launch(phone);
  expect(screen.getByLabelText('Opening your book')).toBeVisible();
  expect(screen.queryAllByText(/./)).toEqual([]);

  finishRead();
  await wait();
  expect(vendorNames()).toEqual(['Metro Supplies']);
});

// Every later release must pass this test with the fixture as it is.
test('a version 1 book opens whole', async () => {
  const values = Object.entries(bookV1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  await launch(fakePhone(Object.fromEntries(values)));

  expect(screen.getByText('शर्मा Traders')).toBeVisible();
  expect(vendorRows()).toEqual([
    'Metro Supplies, Advance paid ₹299.50, last entry 4 Jan 2027',
    'City Packaging, Advance paid ₹2,000.00, no entries yet',
  ]);
  await tap(/^Metro Supplies,/);
  expect(entryRows()).toEqual([
    'Payment of ₹2,000.00 on 4 Jan 2027, Advance paid ₹299.50',
    'Purchase of ₹1,200.50 on 4 Jan 2027, चावल, 2 bags · INV-104, You owe ₹1,700.50',
  ]);
});

test('after a failed read nothing is written, and "Try again" brings the book back', async () => {
  const phone = fakePhone(book);
  phone.storage.nextRead.fail();
  await launch(phone);
  expect(screen.getByText('Could not open your book')).toBeVisible();

  await tap('Try again');

  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹1,300.00, last entry 31 Mar 2026',
  ]);
  expect(phone.storage.writtenKeys).toEqual([]);
});

test.each([
  [{ entries: '[{' }, 'Part of your book is damaged'],
  [{ vendors: '[]' }, 'Part of your book is missing'],
  [{ settings: '{"schemaVersion":2}' }, 'Update Dueleaf to open your book'],
])('%j leads to "%s"', async (fault, title) => {
  await launch(fakePhone({ ...book, ...fault }));

  expect(screen.getByText(title)).toBeVisible();
});

test('an unreadable book is offered for deleting without counts or an export', async () => {
  await launch(fakePhone({ ...book, entries: '[{' }));

  await tap('Delete all data');

  expect(screen.getByText('every vendor, every entry')).toBeVisible();
  expect(screen.queryByText(/^Export/)).toBeNull();
});

test('deleting an unreadable book leads to setup', async () => {
  const { storage } = await launch(fakePhone({ ...book, entries: '[{' }));

  await tap('Delete all data');
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete all data');

  expect(screen.getByLabelText('Business name')).toBeVisible();
  expect(storage.values.size).toBe(0);
});

test('a failed tidy-up of files is told, and does not hold up the book', async () => {
  const phone = fakePhone(book);
  phone.sharer.nextFileWork.fail();

  await launch(phone);

  expect(screen.getByText(/^Could not tidy/)).toBeOnTheScreen();
  expect(vendorNames()).toEqual(['Metro Supplies']);
});

test('a screen that throws offers a way back to an untouched book', async () => {
  // React reports the error that the boundary catches.
  console.error = jest.fn();
  const DayPicker = () => {
    throw new Error('Broken');
  };
  const { storage } = await launch({ ...fakePhone(book), DayPicker });

  await tap(/^Metro Supplies,/, '+ Purchase', 'Date');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await tap('Back to the start');
  expect(vendorNames()).toEqual(['Metro Supplies']);
  expect(storage.writtenKeys).toEqual([]);
});
