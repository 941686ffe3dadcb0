import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { Services } from '../src/services/services';
import { createAppStore } from '../src/state/store';
import { writeSampleBook } from './sampleBook';
import { createBrowserBackupFiles } from './standIns/browserBackupFiles';
import { BrowserDayPicker } from './standIns/BrowserDayPicker';
import { browserPdfRenderer, browserSharer } from './standIns/browserFiles';
import { createBrowserStorage } from './standIns/browserStorage';

const wantsSample = new URLSearchParams(location.search).has('sample');
const database = wantsSample ? 'dueleaf-sample' : 'dueleaf';

const services: Services = {
  storage: createBrowserStorage(database),
  pdfRenderer: browserPdfRenderer,
  sharer: browserSharer,
  backupFiles: createBrowserBackupFiles(`${database}-copy`),
  DayPicker: BrowserDayPicker,
  keepOutOfCloudBackups: () => Promise.resolve(),
  locale: new Intl.NumberFormat().resolvedOptions().locale,
};
const store = createAppStore(services);

if (wantsSample && (await services.storage.getAllKeys()).length === 0) {
  await writeSampleBook(store);
}

// On a phone, tapping a button does not take the focus from a field.
addEventListener('mousedown', event => {
  if (event.target instanceof Element && event.target.closest('button')) {
    event.preventDefault();
  }
});

const phone = document.body.appendChild(document.createElement('main'));
createRoot(phone).render(<App services={services} store={store} />);
