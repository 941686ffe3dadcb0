// Every later release must pass these tests with the fixtures as they are.
import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import bookV1 from '../fixtures/book-v1.json';
import bookV2 from '../fixtures/book-v2.json';
import {
  addEntry,
  entryRows,
  launch,
  restart,
  tap,
  vendorRows,
} from '../support/user';

describe.each([
  [1, bookV1],
  [2, bookV2],
])('a book in format %i', (_version, fixture) => {
  function openFixture() {
    const values = Object.entries(fixture).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    return launch(fakePhone(Object.fromEntries(values)));
  }

  test('opens with its business and vendors', async () => {
    await openFixture();

    expect(screen.getByText('शर्मा Traders')).toBeVisible();
    expect(vendorRows()).toEqual([
      'Metro Supplies, Advance paid ₹299.50, last entry 4 Jan 2027',
      'City Packaging, Advance paid ₹2,000.00, no entries yet',
    ]);
  });

  test('opens with its entries', async () => {
    await openFixture();

    await tap(/^Metro Supplies,/);

    expect(entryRows()).toEqual([
      'Payment of ₹2,000.00 on 4 Jan 2027, Advance paid ₹299.50',
      'Purchase of ₹1,200.50 on 4 Jan 2027, चावल, 2 bags · INV-104, You owe ₹1,700.50',
    ]);
  });

  test('opens with nothing written', async () => {
    const { storage } = await openFixture();

    expect(storage.writtenKeys).toEqual([]);
  });

  test('takes a change and opens again', async () => {
    const phone = await openFixture();
    await tap(/^Metro Supplies,/);

    await addEntry('+ Purchase', '300');
    await restart(phone);

    expect(vendorRows()[0]).toBe(
      'Metro Supplies, You owe ₹0.50, last entry 7 Jan 2027',
    );
  });
});
