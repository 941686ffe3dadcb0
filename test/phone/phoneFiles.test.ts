import { Platform } from 'react-native';
import { phonePdfRenderer } from '../../src/phone/phonePdfRenderer';
import { phoneSharer } from '../../src/phone/phoneSharer';
import {
  device,
  fileLibrary,
  pdfLibrary,
  resetDevice,
} from '../fakes/nativeLibraries';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../fakes/nativeLibraries').fileLibrary,
);
jest.mock(
  'react-native-html-to-pdf',
  () => require('../fakes/nativeLibraries').pdfLibrary,
);
jest.mock(
  'react-native-share',
  () => require('../fakes/nativeLibraries').shareLibrary,
);

async function stage(html = 'March', fileName = 'Statement.pdf') {
  return phoneSharer.stage(await phonePdfRenderer.render(html), fileName);
}

async function leaveFilesEverywhere() {
  await phoneSharer.keepCopy(await stage(), 'Statement.pdf');
  await phonePdfRenderer.render('Left over');
  device.disk.set('/cache/not-ours.bin', '');
}

describe.each(['android', 'ios'])('on %s', system => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', system);
    resetDevice();
  });

  test('the page is white A4, under a plain file name', async () => {
    await phonePdfRenderer.render('March');

    expect(pdfLibrary.generatePDF).toHaveBeenLastCalledWith({
      html: 'March',
      fileName: expect.stringMatching(/^[\w-]+$/),
      width: 595,
      height: 842,
      padding: 36,
      bgColor: '#FFFFFF',
    });
  });

  test('a hung render gives up', async () => {
    device.renderMs = 600_000;

    const render = phonePdfRenderer.render('March');
    jest.advanceTimersByTime(45_000);

    await expect(render).rejects.toThrow('Making the PDF took too long');
  });

  test('a file that turns up after the timeout is removed', async () => {
    device.renderMs = 60_000;

    await Promise.allSettled([
      phonePdfRenderer.render('March'),
      jest.advanceTimersByTimeAsync(61_000),
    ]);

    expect(device.files()).toEqual([]);
  });

  test('a full disk is a failure', async () => {
    device.isFull = true;

    await expect(stage()).rejects.toThrow(/PDF_WRITE_FAILED|ENOENT/);
  });

  test.each(['Statement - Metro.pdf', '50% Off #1?.pdf', 'गुप्ता 🌾.pdf'])(
    'the sheet gets %s under that name',
    async name => {
      await phoneSharer.openSheet(await stage('March', name), 'share');

      expect(device.sheets).toMatchObject([
        { name, content: 'March', type: 'application/pdf', saveToFiles: false },
      ]);
    },
  );

  test('a second file of the same name leaves the first as it was', async () => {
    const paths = [await stage('First'), await stage('Second')];

    expect(paths.map(path => device.disk.get(path))).toEqual([
      'First',
      'Second',
    ]);
  });

  test('saving twice keeps both copies', async () => {
    await phoneSharer.keepCopy(await stage('First'), 'Statement.pdf');
    await phoneSharer.keepCopy(await stage('Second'), 'Statement.pdf');

    expect(device.disk.get('/documents/Statement.pdf')).toBe('First');
    expect(device.disk.get('/documents/Statement (2).pdf')).toBe('Second');
  });

  test('saving asks for a place among the files', async () => {
    await phoneSharer.openSheet(await stage(), 'save');

    expect(device.sheets).toMatchObject([
      { saveToFiles: true, title: 'Pick a files app to save the PDF' },
    ]);
  });

  test.each(['share', 'save'])(
    'a cancelled %s is no failure',
    async purpose => {
      device.sheetOutcome = 'cancel';

      await expect(
        phoneSharer.openSheet(await stage(), purpose),
      ).resolves.toBeUndefined();
    },
  );

  test('a failed share is one', async () => {
    device.sheetOutcome = 'fail';

    await expect(phoneSharer.openSheet(await stage(), 'share')).rejects.toThrow(
      'not_available',
    );
  });

  test('a launch clears shared files and leftovers, and nothing else', async () => {
    await leaveFilesEverywhere();

    await phoneSharer.prepareFolders();

    expect(device.files()).toEqual([
      '/documents/Statement.pdf',
      '/cache/not-ours.bin',
    ]);
  });

  test('a launch keeps the book and saved PDFs out of iCloud, where there is one', async () => {
    await phoneSharer.prepareFolders();

    expect(device.outOfBackup).toEqual(
      { android: [], ios: ['/library/Application Support', '/documents'] }[
        system
      ],
    );
  });

  test('deleting all data removes every PDF, even one moved to a subfolder', async () => {
    await leaveFilesEverywhere();
    await fileLibrary.mkdir('/documents/.Trash');
    device.disk.set('/documents/.Trash/Old.PDF', 'February');

    await phoneSharer.removeAllPdfs();

    expect(device.files()).toEqual(['/cache/not-ours.bin']);
  });

  test('a PDF that will not go fails the deleting', async () => {
    await leaveFilesEverywhere();
    device.undeletable.add('/documents/Statement.pdf');

    await expect(phoneSharer.removeAllPdfs()).rejects.toThrow(/remove/);
  });
});
