import { screen } from '@testing-library/react-native';
import { fakePhone } from '../fakes/fakePhone';
import { pickFile } from '../support/backups';
import { springLedger, storedBook } from '../support/builders';
import {
  control,
  deleteAllData,
  doubleTap,
  fill,
  launch,
  launchWith,
  restart,
  setUpBusiness,
  tap,
  wait,
} from '../support/user';

async function openSettings() {
  const phone = await launchWith(springLedger());
  await tap('Settings');
  return phone;
}

test.each([
  /Keep it off this phone/,
  /Anyone who has the file can read it/,
  /It is not a backup/,
])('Settings says %s', async sentence => {
  await openSettings();

  expect(screen.getByText(sentence)).toBeVisible();
});

describe('"Send a backup"', () => {
  test('opens the sheet once, on a file named for the business and the day', async () => {
    const { sharer } = await openSettings();

    await doubleTap('Send a backup');

    expect(sharer.sheets).toMatchObject([
      { path: '/cache/Dueleaf backup - Sharma Traders - 2027-01-07.jsonl' },
    ]);
  });

  test('is remembered on its card', async () => {
    const phone = await openSettings();

    await tap('Send a backup');
    await restart(phone);
    await tap('Settings');

    expect(screen.getByText('Last made on 7 Jan 2027, 10:00 am')).toBeVisible();
  });

  test('is the last backup of a book that is restored from it', async () => {
    const { files, sharer } = await openSettings();
    await tap('Send a backup');
    screen.unmount();

    await pickFile(await launch(), files.get(sharer.sheets[0].path));
    await tap('Restore', 'Settings');

    expect(screen.getByText('Last made on 7 Jan 2027, 10:00 am')).toBeVisible();
  });

  test("does not count for the next owner's book if its sheet answers late", async () => {
    const { sharer } = await openSettings();
    const answer = sharer.nextSheet.hold();
    await tap('Send a backup', 'Back');
    await deleteAllData();
    await setUpBusiness('New Owner');

    answer();
    await tap('Settings');

    expect(screen.getByText('No backup made yet')).toBeVisible();
  });

  test('shows its progress', async () => {
    const { backupFiles } = await openSettings();
    backupFiles.nextAppend.hold();

    await tap('Send a backup');

    expect(screen.getByText('Making the backup: 0%')).toBeVisible();
  });

  test('neither offers nor leaves a half-written file', async () => {
    const { backupFiles, files, sharer } = await openSettings();
    backupFiles.nextAppend.fail();

    await tap('Send a backup');

    expect(sharer.sheets).toEqual([]);
    expect([...files.keys()].filter(path => path.startsWith('/cache'))).toEqual(
      [],
    );
  });

  test.each([
    [
      'Could not make the backup. Is the phone full?',
      phone => phone.backupFiles.nextAppend,
    ],
    ['Could not share the backup, try again', phone => phone.sharer.nextSheet],
  ])('does not count when it ends in "%s"', async (message, stepOf) => {
    stepOf(await openSettings()).fail();

    await tap('Send a backup');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('No backup made yet')).toBeVisible();
  });
});

describe('the reminder', () => {
  const reminder = () => screen.queryByText(/^No recent backup/);

  test.each([
    ['set up 15 days ago', { createdAt: '2026-12-23T04:30:00Z' }, true],
    ['set up 13 days ago', { createdAt: '2026-12-25T04:30:00Z' }, false],
    ['backed up 15 days ago', { lastBackupAt: '2026-12-23T04:30:00Z' }, true],
    ['backed up 13 days ago', { lastBackupAt: '2026-12-25T04:30:00Z' }, false],
  ])('for a book %s (%j) shows: %s', async (_age, settings, shows) => {
    await launch(fakePhone(storedBook([springLedger()], settings)));

    expect(reminder() !== null).toBe(shows);
  });

  test('does not show for a book with no entries', async () => {
    await launchWith({});

    expect(reminder()).toBeNull();
  });

  test('goes once its backup is sent', async () => {
    await launchWith(springLedger());

    await tap(/^No recent backup/);

    expect(reminder()).toBeNull();
  });
});

describe('before deleting all data,', () => {
  test.each([
    ['there', ['Delete all data', 'Send a backup first']],
    ['in Settings', ['Send a backup', 'Delete all data']],
  ])('Delete waits for a backup that was started %s', async (_where, taps) => {
    const { backupFiles } = await openSettings();
    const finishBackup = backupFiles.nextAppend.hold();

    await tap(...taps);
    await fill('Type DELETE to confirm', 'DELETE');
    expect(control('Delete all data')).toBeDisabled();

    finishBackup();
    await wait();
    expect(control('Delete all data')).toBeEnabled();
  });

  test('the screen says to check that the backup arrived', async () => {
    await openSettings();

    await tap('Delete all data', 'Send a backup first');

    expect(
      screen.getByText(/^Check that the file arrived off this phone/),
    ).toBeVisible();
  });
});
