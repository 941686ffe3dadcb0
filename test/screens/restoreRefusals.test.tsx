import { screen } from '@testing-library/react-native';
import { BACKUP_V1, pickFile } from '../support/backups';
import { control, launch } from '../support/user';

const [header, vendors, entries] = BACKUP_V1.split(/(?<=\n)/);
const DAMAGED = 'This backup has a damaged record';
const INCOMPLETE = 'This backup is cut short or missing a part';

test.each([
  ['our own PDF', 'This is a PDF, not a backup', '%PDF-1.4\n'],
  ['a photo', 'This file is not a Dueleaf backup', '\xFF\xD8\xFF\xE0'],
  [
    "another app's JSON",
    'This file is not a Dueleaf backup',
    '{"accounts":[]}',
  ],
  ['no bytes', 'This file is empty', ''],
  ['blank lines', 'This file is empty', ' \r\n'],
  ['half a header', INCOMPLETE, header.slice(0, 60)],
  ['half a last line', INCOMPLETE, BACKUP_V1.slice(0, -40)],
  ['no last line', INCOMPLETE, header + vendors],
  ['no middle line', INCOMPLETE, header + entries],
  ['a garbled middle line', DAMAGED, header + vendors.slice(9) + entries],
  ['an amount as text', DAMAGED, BACKUP_V1.replace('120050', '"120050"')],
  ['a changed digit', DAMAGED, BACKUP_V1.replace('120050', '720050')],
  [
    'a day that does not exist',
    DAMAGED,
    BACKUP_V1.replace('"date":"2027-01-04"', '"date":"2027-02-30"'),
  ],
  [
    'a line twice',
    'This backup has the same record twice',
    BACKUP_V1 + entries,
  ],
  [
    'an unknown vendor',
    'This backup has an entry without its vendor',
    BACKUP_V1.replace('"vendorId":"0', '"vendorId":"1'),
  ],
  [
    'a later format',
    'This backup was made by a newer Dueleaf',
    '{"dueleafBackup":2}\n',
  ],
])(
  '%s is refused with "%s", and nothing is kept',
  async (_file, cause, text) => {
    const phone = await launch();

    await pickFile(phone, text);

    expect(screen.getByText(cause)).toBeVisible();
    expect([...phone.storage.values, ...phone.files]).toEqual([]);
  },
);

test('a file over 500 MB is refused', async () => {
  const phone = await launch();
  phone.backupFiles.sizeOf = async () => 500_000_001;

  await pickFile(phone, BACKUP_V1);

  expect(screen.getByText('This file is over 500 MB')).toBeVisible();
});

test('a wrong file is refused without waiting for a copy of it', async () => {
  const phone = await launch();
  phone.backupFiles.nextAppend.hold();

  await pickFile(phone, 'A long video');

  expect(screen.getByText('This file is not a Dueleaf backup')).toBeVisible();
});

test('another file can be chosen after a refusal', async () => {
  const phone = await launch();
  await pickFile(phone, '%PDF-1.4');

  await pickFile(phone, BACKUP_V1, 'Choose another file');

  expect(control('Restore')).toBeEnabled();
});
