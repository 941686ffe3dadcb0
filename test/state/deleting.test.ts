import { makeBackup } from '../../src/state/thunks/backups';
import { addEntries, saveSettings } from '../../src/state/thunks/changes';
import { deleteAllData } from '../../src/state/thunks/deleteAllData';
import { makePdf } from '../../src/state/thunks/makePdf';
import { fakePhone } from '../fakes/fakePhone';
import { aPurchase, springLedger, storedBook } from '../support/builders';
import { openStore } from '../support/openStore';

const A_PDF = { html: '<p>Metro Supplies</p>', fileName: 'Statement.pdf' };

async function openBook() {
  const phone = fakePhone(storedBook([springLedger()]));
  return { ...phone, ...(await openStore(phone)) };
}

test('a save that was under way brings nothing back', async () => {
  const { dispatch, storage } = await openBook();
  const finishWrite = storage.nextWrite.hold();

  const work = [
    dispatch(addEntries([aPurchase(100)])),
    dispatch(deleteAllData()),
  ];
  await jest.advanceTimersByTimeAsync(1000);
  finishWrite();
  await Promise.all(work);

  expect(storage.values.size).toBe(0);
});

test('a PDF that was under way is neither kept nor offered', async () => {
  const { dispatch, pdfRenderer, files } = await openBook();
  const finishRender = pdfRenderer.nextRender.hold();

  const work = [dispatch(makePdf(A_PDF, 'save')), dispatch(deleteAllData())];
  await jest.advanceTimersByTimeAsync(1000);
  finishRender();
  const [outcome] = await Promise.all(work);

  expect(outcome).toBe('bookDeleted');
  expect(files.size).toBe(0);
});

test('a backup that was under way is stopped, and not offered', async () => {
  const { dispatch, backupFiles } = await openBook();
  const finishPage = backupFiles.nextAppend.hold();

  const work = [dispatch(makeBackup()), dispatch(deleteAllData())];
  finishPage();
  const [made] = await Promise.all(work);

  expect(made).toBeNull();
});

test('work that starts while deleting leaves nothing', async () => {
  const { dispatch, storage, files } = await openBook();

  await Promise.allSettled([
    dispatch(deleteAllData()),
    dispatch(saveSettings({ businessName: 'Sharma Traders', currency: 'INR' })),
    dispatch(makePdf(A_PDF, 'save')),
  ]);

  expect([...storage.values, ...files]).toEqual([]);
});
