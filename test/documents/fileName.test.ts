import { fileNameOf } from '../../src/documents/fileName';

const marchFileOf = name =>
  fileNameOf('Statement', name, '2026-03-01 to 2026-03-31', 'pdf');

test.each([
  ['M/s Metro', 'Backup - M s Metro - 2027-01-07.jsonl'],
  ['50% Off #1', 'Backup - 50 Off 1 - 2027-01-07.jsonl'],
  ['../x', 'Backup - x - 2027-01-07.jsonl'],
  ['Half \uD83C emoji', 'Backup - Half emoji - 2027-01-07.jsonl'],
  ['गुप्ता डेयरी', 'Backup - गुप्ता डेयरी - 2027-01-07.jsonl'],
])('the file for %j has a safe, readable name', (name, fileName) => {
  expect(fileNameOf('Backup', name, '2027-01-07', 'jsonl')).toBe(fileName);
});

test('a name with no usable character leaves no gap', () => {
  expect(fileNameOf('Balances', '???', '2027-01-07', 'pdf')).toBe(
    'Balances - 2027-01-07.pdf',
  );
});

test('a long name that fits stays whole', () => {
  const name = 'x'.repeat(100);

  expect(marchFileOf(name)).toContain(name);
});

test('a name that is too long keeps its start and its end', () => {
  const name = `Metro ${'🌾'.repeat(87)} Unit 2`;

  expect(marchFileOf(name)).toMatch(/ - Metro 🌾+…🌾+ Unit 2 - /u);
});

test.each(['é', 'க', '🌾'])(
  'a name of 100 × %s fits a file system, with room for " (abcd)"',
  character => {
    const fileName = marchFileOf(character.repeat(100));

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(248);
  },
);
