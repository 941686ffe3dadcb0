import { checkBackup } from '../../src/state/backup/checkBackup';
import { writeBackup } from '../../src/state/backup/writeBackup';
import { createFakeFiles } from '../fakes/fakeFiles';
import { BACKUP_V1 } from '../support/backups';
import { aVendor, manyPurchases } from '../support/builders';

const inUtf8 = text => Buffer.from(text).toString('latin1');
const eachLine = rewrite =>
  BACKUP_V1.replace(/.+/g, line => rewrite(JSON.parse(line)));

function check(text) {
  const { files, backupFiles } = createFakeFiles();
  files.set('/backup', text);
  return checkBackup(backupFiles, '/backup');
}

async function write(entries, onProgress = () => {}) {
  const { files, backupFiles } = createFakeFiles();
  const { madeAt, settings } = JSON.parse(BACKUP_V1.split('\n')[0]);
  const ledgers = { metro: { vendor: aVendor(), entries } };
  await writeBackup(
    backupFiles,
    '/backup',
    { madeAt, settings, ledgers },
    done => onProgress(done, files),
  );
  return files.get('/backup');
}

test.each([
  ['as it was written', BACKUP_V1],
  ["with Windows' line ends", BACKUP_V1.replaceAll('\n', '\r\n')],
  ['with carriage returns alone', BACKUP_V1.replaceAll('\n', '\r')],
  ['without its last line end', BACKUP_V1.trim()],
  ['with blank lines and spaces', `\n${BACKUP_V1.replaceAll('\n', ' \n\t\n')}`],
  ['with a byte order mark', inUtf8(`\uFEFF${BACKUP_V1}`)],
  ['saved again in UTF-8', inUtf8(eachLine(JSON.stringify))],
])('a backup reads the same %s', async (_how, text) => {
  expect(await check(text)).toMatchObject({
    settings: { businessName: 'शर्मा Traders' },
    lastEntryDay: '2027-01-04',
    payableMinor: 2_000_00,
  });
});

test('a backup is plain ASCII, whatever its scripts', async () => {
  const text = await write(manyPurchases(1, { note: 'é चावल 🌾\u2028' }));

  expect(text).toContain(
    '"note":"\\u00E9 \\u091A\\u093E\\u0935\\u0932 \\uD83C\\uDF3E\\u2028"',
  );
});

test('pages with every text at its longest are read back', async () => {
  const entries = manyPurchases(600, {
    note: '🌾'.repeat(500),
    reference: '🌾'.repeat(60),
  });

  expect(await check(await write(entries))).toMatchObject({
    payableMinor: 600_00,
  });
});

test('a file that loses its start while it is written is a failure', async () => {
  const emptyTheCache = (done, files) => done === 0 && files.clear();

  await expect(write(manyPurchases(1), emptyTheCache)).rejects.toThrow(
    'Part of the backup was lost',
  );
});

test('an endless line is refused without being read to its end', async () => {
  const { files, backupFiles } = createFakeFiles();
  files.set('/backup', BACKUP_V1 + 'x'.repeat(30_000_000));
  const progress = [];

  await Promise.allSettled([
    checkBackup(backupFiles, '/backup', percent => progress.push(percent)),
  ]);

  expect(progress.at(-1)).toBeLessThan(10);
});

test('a line of over 250 records is damage', async () => {
  const line = JSON.stringify({ list: 'entries', records: manyPurchases(251) });

  await expect(check(BACKUP_V1 + line)).rejects.toMatchObject({
    problem: 'damaged',
  });
});
