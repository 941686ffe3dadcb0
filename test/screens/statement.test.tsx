import { screen } from '@testing-library/react-native';
import { manyPurchases, springLedger } from '../support/builders';
import {
  control,
  deleteAllData,
  doubleTap,
  fill,
  openLedger,
  pickDay,
  restart,
  spoken,
  tap,
  wait,
} from '../support/user';

const FILE = 'Statement - Metro Supplies - to 2027-01-07.pdf';
const totals = () => spoken(/^(Total p|Closing)/);

async function openStatement(ledger = springLedger()) {
  const phone = await openLedger(ledger);
  await tap('Statement');
  return phone;
}

describe('the preview', () => {
  test('shows both names, the period and who owes whom', async () => {
    await openStatement();

    expect(screen.getByText('Account with Metro Supplies')).toBeVisible();
    expect(screen.getByText('All entries to 7 Jan 2027')).toBeVisible();
    expect(
      screen.getByText(
        'As of 7 Jan 2027, Sharma Traders owes Metro Supplies ₹1,300.00',
      ),
    ).toBeVisible();
  });

  test('lists each amount with its running balance, oldest first', async () => {
    await openStatement();

    expect(
      screen
        .getAllByText(/^[\d,]+\.00$/)
        .map(figure => figure.props.children)
        .join(' '),
    ).toBe(
      '500.00 1,000.00 1,500.00 300.00 1,200.00 200.00 1,400.00 100.00 1,300.00',
    );
  });

  test("takes the ledger's dates, and neither its type nor its search", async () => {
    jest.setSystemTime(new Date('2026-04-10T10:00'));
    await openLedger(springLedger());
    await tap('Filter', 'Payment', 'Last month', 'Apply');
    await fill('Search this ledger', 'cash');

    await tap('Statement');

    expect(control('Last month')).toBeSelected();
    expect(totals()).toEqual([
      'Total purchases ₹200.00',
      'Total payments ₹400.00',
      'Closing balance ₹1,300.00',
    ]);
  });

  test('says when a period has no entries', async () => {
    await openStatement();

    await tap('This month');

    expect(screen.getByText('No transactions in this period')).toBeVisible();
  });

  test('offers no PDF while From is after To', async () => {
    await openStatement();
    await tap('Custom');

    await pickDay('To', '2026-03-01');

    expect(screen.queryByText('Share PDF')).toBeNull();
  });

  test('shares 5,000 rows', async () => {
    const { sharer } = await openStatement({ entries: manyPurchases(5000) });

    await tap('Share PDF');

    expect(sharer.sheets).toHaveLength(1);
  });

  test('refuses 5,001 rows, and says how many there are', async () => {
    await openStatement({ entries: manyPurchases(5001) });

    expect(screen.getByText('This period has 5,001 entries')).toBeVisible();
    expect(screen.queryByText(/PDF/)).toBeNull();
  });
});

describe('the PDF', () => {
  test('is kept, and offered for saving, by "Save PDF"', async () => {
    const { files, sharer } = await openStatement();

    await tap('Save PDF');

    expect(files.has(`/documents/${FILE}`)).toBe(true);
    expect(sharer.sheets).toEqual([
      { path: `/cache/${FILE}`, purpose: 'save' },
    ]);
  });

  test('shows progress while it is made', async () => {
    const { pdfRenderer } = await openStatement();
    const finishRender = pdfRenderer.nextRender.hold();

    await tap('Share PDF');
    expect(control('Share PDF')).toBeBusy();

    finishRender();
    await wait();
    expect(control('Share PDF')).not.toBeBusy();
  });

  test('is not offered once its screen has been left', async () => {
    const { pdfRenderer, sharer } = await openStatement();
    const finishRender = pdfRenderer.nextRender.hold();
    await tap('Share PDF', 'Back');

    finishRender();
    await wait();

    expect(sharer.sheets).toEqual([]);
  });

  test('is made once by two taps', async () => {
    const { pdfRenderer } = await openStatement();

    await doubleTap('Share PDF');

    expect(pdfRenderer.rendered).toHaveLength(1);
  });

  test('frees its button though the share sheet never answers', async () => {
    const { sharer } = await openStatement();
    sharer.nextSheet.hold();

    await tap('Share PDF', 'Share PDF');

    expect(sharer.sheets).toHaveLength(2);
  });

  test.each([
    [
      'render',
      phone => phone.pdfRenderer.nextRender,
      'Could not make the PDF, try again',
    ],
    [
      'file move',
      phone => phone.sharer.nextFileWork,
      'Could not make the PDF, try again',
    ],
    [
      'share',
      phone => phone.sharer.nextSheet,
      'Could not share the PDF, try again',
    ],
  ])('can be tried again after a failed %s', async (_step, stepOf, message) => {
    const phone = await openStatement();
    stepOf(phone).fail();
    await tap('Share PDF');
    expect(screen.getByText(message)).toBeOnTheScreen();
    phone.sharer.sheets.length = 0;

    await tap('Share PDF');

    expect(phone.sharer.sheets).toEqual([
      { path: `/cache/${FILE}`, purpose: 'share' },
    ]);
  });

  test('has its shared copy cleared at the next launch', async () => {
    const phone = await openStatement();
    await tap('Save PDF');

    await restart(phone);

    expect([...phone.files.keys()]).toEqual([`/documents/${FILE}`]);
  });
});

describe('a print that hangs', () => {
  async function hangForHalfAMinute() {
    const phone = await openStatement();
    const finishRender = phone.pdfRenderer.nextRender.hold();
    await tap('Share PDF');
    await wait(30_000);
    return { ...phone, finishRender };
  }

  test('ends with the advice to try a shorter period', async () => {
    await hangForHalfAMinute();

    expect(
      screen.getByText('Making the PDF took too long. Try a shorter period.'),
    ).toBeOnTheScreen();
  });

  test('does not block the next PDF', async () => {
    const { sharer } = await hangForHalfAMinute();

    await tap('Share PDF');

    expect(sharer.sheets).toHaveLength(1);
  });

  test('does not block "Delete all data"', async () => {
    const { storage } = await hangForHalfAMinute();
    await tap('Back', 'Back');

    await deleteAllData();

    expect(storage.values.size).toBe(0);
  });

  test('leaves no file if it ends after all', async () => {
    const { files, finishRender } = await hangForHalfAMinute();

    finishRender();
    await wait();

    expect([...files.keys()].filter(path => path.endsWith('.pdf'))).toEqual([]);
  });
});
