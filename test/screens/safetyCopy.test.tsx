import { screen } from '@testing-library/react-native';
import { SAFETY_COPY } from '../fakes/fakeBackupFiles';
import { fakePhone } from '../fakes/fakePhone';
import { BACKUP_V1, pickFile } from '../support/backups';
import { springLedger, storedBook } from '../support/builders';
import {
  addVendor,
  deleteAllData,
  launch,
  launchWith,
  restart,
  returnToApp,
  spoken,
  tap,
  vendorNames,
  vendorRows,
  wait,
} from '../support/user';

const offeredCopy = () => spoken(/^Restore the copy/)[0];
const nextMorning = () => jest.setSystemTime(new Date('2027-01-08T08:05'));

function damageAndRestart(phone) {
  phone.storage.values.set('entries', '[{');
  return restart(phone);
}

function emptyAndRestart(phone) {
  phone.storage.values.clear();
  return restart(phone);
}

describe.each([
  ['a damaged book', damageAndRestart],
  ['an emptied storage', emptyAndRestart],
])('for %s,', (_fault, breakBook) => {
  test('the copy is offered above a backup', async () => {
    await breakBook(await launchWith(springLedger()));

    expect(spoken(/^Restore/)).toEqual([
      'Restore the copy from 7 Jan 2027, 10:00 am',
      'Restore a backup',
    ]);
  });

  test('the screen says that later changes are undone', async () => {
    await breakBook(await launchWith(springLedger()));

    await tap(/^Restore the copy/);

    expect(
      screen.getByText(/^Whatever was added, changed or deleted since/),
    ).toBeVisible();
  });

  test('the copy brings the book back', async () => {
    await breakBook(await launchWith(springLedger()));

    await tap(/^Restore the copy/, 'Restore');

    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹1,300.00, last entry 31 Mar 2026',
    ]);
  });
});

describe.each([
  ['launch', restart],
  ['return to the app', returnToApp],
])('a %s', (_event, comeBack) => {
  test.each([
    ['2027-01-07T18:00', '7 Jan 2027, 10:00 am'],
    ['2027-01-08T08:05', '8 Jan 2027, 8:05 am'],
  ])('at %s leaves the copy from %s', async (time, copyTime) => {
    const phone = await launchWith(springLedger());
    jest.setSystemTime(new Date(time));

    await comeBack(phone);

    await damageAndRestart(phone);
    expect(offeredCopy()).toBe(`Restore the copy from ${copyTime}`);
  });
});

describe('when the book could not be read only for a moment,', () => {
  async function openCopy() {
    const phone = await launchWith(springLedger());
    phone.storage.nextRead.fail();
    await restart(phone);
    await tap(/^Restore the copy/);
  }

  test("the copy's screen does not advise deleting it", async () => {
    await openCopy();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Your book can be read again, so there is no need to restore it.',
    );
  });

  test("the copy's screen opens it", async () => {
    await openCopy();

    await tap('Open your book');

    expect(vendorNames()).toEqual(['Metro Supplies']);
  });
});

test('an unreadable book never replaces the copy', async () => {
  const phone = await launchWith(springLedger());
  nextMorning();

  await damageAndRestart(phone);
  await restart(phone);

  expect(offeredCopy()).toBe('Restore the copy from 7 Jan 2027, 10:00 am');
});

test('the last good copy stays when a new one cannot be finished', async () => {
  const phone = await launchWith(springLedger());
  nextMorning();
  phone.backupFiles.nextAppend.fail();

  await returnToApp();

  await damageAndRestart(phone);
  expect(offeredCopy()).toBe('Restore the copy from 7 Jan 2027, 10:00 am');
});

test('a copy that cannot be made is told', async () => {
  const phone = fakePhone(storedBook([springLedger()]));
  phone.backupFiles.nextAppend.fail();

  await launch(phone);

  expect(
    screen.getByText(/^Could not make today's safety copy/),
  ).toBeOnTheScreen();
});

test("a restore replaces the same day's copy at once", async () => {
  const phone = await launchWith(springLedger());
  await damageAndRestart(phone);

  await pickFile(phone, BACKUP_V1);
  await tap('Restore');

  expect(phone.files.get(SAFETY_COPY)).toContain('City Packaging');
});

describe('a copy that is being written', () => {
  async function launchWithSlowCopy() {
    const phone = fakePhone(storedBook([springLedger()]));
    const finishPage = phone.backupFiles.nextAppend.hold();
    return { phone: await launch(phone), finishPage };
  }

  test('holds up neither the launch nor a save', async () => {
    await launchWithSlowCopy();

    await addVendor('Gupta Dairy');

    expect(vendorNames()).toEqual(['Gupta Dairy', 'Metro Supplies']);
  });

  test('does not outlive "Delete all data"', async () => {
    const { phone, finishPage } = await launchWithSlowCopy();
    await deleteAllData();

    finishPage();
    await wait();

    expect([...phone.files, ...phone.storage.values]).toEqual([]);
  });
});
