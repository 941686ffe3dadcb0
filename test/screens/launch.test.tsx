import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import { springLedger, storedBook } from '../support/builders';
import { fill, launch, tap, vendorNames, vendorRows } from '../support/user';

const book = storedBook([springLedger()]);

test('only the mark shows until the book is read', async () => {
  const phone = fakePhone(book);
  phone.storage.nextRead.hold();

  await launch(phone);

  expect(screen.getByLabelText('Opening your book')).toBeVisible();
  expect(screen.queryAllByText(/./)).toEqual([]);
});

describe('after a failed read', () => {
  async function failToOpen() {
    const phone = fakePhone(book);
    phone.storage.nextRead.fail();
    return launch(phone);
  }

  test('the app says so, and writes nothing', async () => {
    const { storage } = await failToOpen();

    expect(screen.getByText('Could not open your book')).toBeVisible();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('"Try again" brings the book back', async () => {
    await failToOpen();

    await tap('Try again');

    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹1,300.00, last entry 31 Mar 2026',
    ]);
  });
});

test.each([
  [{ entries: '[{' }, 'Part of your book is damaged'],
  [{ vendors: '[]' }, 'Part of your book is missing'],
  [{ entries: '[]' }, 'Part of your book is missing'],
  [{ settings: '{"schemaVersion":3}' }, 'Update Dueleaf to open your book'],
])('%j leads to "%s"', async (fault, title) => {
  await launch(fakePhone({ ...book, ...fault }));

  expect(screen.getByText(title)).toBeVisible();
});

test('an unreadable book is offered for deleting without counts or a backup', async () => {
  await launch(fakePhone({ ...book, entries: '[{' }));

  await tap('Delete all data');

  expect(screen.getByText('every vendor, every entry')).toBeVisible();
  expect(screen.queryByText('Send a backup first')).toBeNull();
});

test('deleting an unreadable book leads to setup', async () => {
  const { storage } = await launch(fakePhone({ ...book, entries: '[{' }));

  await tap('Delete all data');
  await fill('Type DELETE to confirm', 'DELETE');
  await tap('Delete all data');

  expect(screen.getByLabelText('Business name')).toBeVisible();
  expect(storage.values.size).toBe(0);
});

describe('a failed tidy-up of files', () => {
  function failToTidy() {
    const phone = fakePhone(book);
    phone.sharer.nextFileWork.fail();
    return launch(phone);
  }

  test('is told', async () => {
    await failToTidy();

    expect(screen.getByText(/^Could not tidy/)).toBeOnTheScreen();
  });

  test('does not hold up the book', async () => {
    await failToTidy();

    expect(vendorNames()).toEqual(['Metro Supplies']);
  });
});

describe('a screen that throws', () => {
  async function crash() {
    // React reports the error that the boundary catches.
    console.error = jest.fn();
    const DayPicker = () => {
      throw new Error('Broken');
    };
    await launch({ ...fakePhone(book), DayPicker });
    await tap(/^Metro Supplies,/, '+ Purchase', 'Date');
  }

  test('says that something went wrong', async () => {
    await crash();

    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('offers a way back to the book', async () => {
    await crash();

    await tap('Back to the start');

    expect(vendorNames()).toEqual(['Metro Supplies']);
  });
});
