import { CHROMIUM_PAGE, WEBKIT_PAGE } from '../../src/documents/paper';
import { statementDocument } from '../../src/documents/statementDocument';
import { aStatement, manyPurchases, rupees } from '../support/builders';

function pagesOf(entries, setup) {
  const { html } = statementDocument(
    aStatement({ entries }),
    rupees,
    '2027-01-07',
    setup,
  );
  return html.split('<section').slice(1);
}

describe.each([
  ['Android', CHROMIUM_PAGE],
  ['iOS', WEBKIT_PAGE],
])('on %s', (_, setup) => {
  test('the first page holds an entry, however tall', () => {
    const entries = manyPurchases(2, { note: 'ஔ'.repeat(500) });

    expect(pagesOf(entries, setup)[0]).toContain('15 Jun 2026');
  });

  test('the last page holds an entry, however many there are', () => {
    for (let count = 1; count <= 80; count++) {
      const lastPage = pagesOf(manyPurchases(count), setup).at(-1);

      expect(lastPage).toContain('15 Jun 2026');
    }
  });
});
