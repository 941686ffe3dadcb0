import { CHROMIUM_PAGE } from '../../src/documents/paper';
import { statementDocument } from '../../src/documents/statementDocument';
import {
  aPayment,
  aPurchase,
  aStatement,
  aVendor,
  rupees,
  springLedger,
} from '../support/builders';
import { pageText } from '../support/pageText';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const documentOf = (ledger, period = null) =>
  statementDocument(
    aStatement(ledger, { period }),
    rupees,
    '2027-01-07',
    CHROMIUM_PAGE,
  );

test("a user's text never becomes markup, in any field", () => {
  const text = '<i>&"';
  const ledger = {
    vendor: aVendor({ name: text, phone: text }),
    entries: [aPurchase(100, '2027-01-01', { note: text, reference: text })],
  };

  const { html } = statementDocument(
    aStatement(ledger, { businessName: text }),
    rupees,
    '2027-01-07',
    CHROMIUM_PAGE,
  );

  expect(html).not.toContain('<i>');
});

test("the vendor's private note is not printed", () => {
  expect(
    documentOf({ vendor: aVendor({ note: 'Always late' }) }).html,
  ).not.toContain('Always late');
});

test('every balance marks an advance', () => {
  const { html } = documentOf({
    vendor: aVendor({ openingBalanceMinor: -100_00 }),
    entries: [aPayment(199_50)],
  });

  expect(pageText(html).match(/\S+ adv\./g)).toEqual([
    '₹100.00 adv.',
    '₹299.50 adv.',
    '100.00 adv.',
    '299.50 adv.',
    '299.50 adv.',
  ]);
});

test.each([
  [MARCH, 'Balance 1 Mar 2026 Opening balance 1,500.00'],
  [null, 'Balance Opening balance 500.00'],
])('the opening row for the period %j reads "%s"', (period, row) => {
  expect(pageText(documentOf(springLedger(), period).html)).toContain(row);
});

test.each([
  [MARCH, 'Statement - Metro Supplies - 2026-03-01 to 2026-03-31.pdf'],
  [null, 'Statement - Metro Supplies - to 2027-01-07.pdf'],
])('the file for the period %j is named "%s"', (period, fileName) => {
  expect(documentOf({}, period).fileName).toBe(fileName);
});
