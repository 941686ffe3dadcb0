import { screen } from '@testing-library/react-native';
import {
  control,
  deleteAllData,
  doubleTap,
  openStatement,
  pickDay,
  restart,
  tap,
  wait,
} from '../support/user';

const FILE = 'Statement - Metro Supplies - to 2027-01-07.pdf';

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

  test.each(['Last month', 'From', /^Payment of ₹300.00/])(
    'holds %s still while it is made',
    async name => {
      const { pdfRenderer } = await openStatement();
      await tap('Custom');
      await pickDay('From', '2026-03-01');
      pdfRenderer.nextRender.hold();

      await tap('Share PDF');

      expect(control(name)).toBeDisabled();
    },
  );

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

    expect(
      [...phone.files.keys()].filter(path => path.endsWith('.pdf')),
    ).toEqual([`/documents/${FILE}`]);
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
