// Starts the app from index.js, over fakes of the native libraries.
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { resetDevice } from '../fakes/nativeLibraries';
import { storedBook } from '../support/builders';
import { wait } from '../support/user';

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
jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('../fakes/nativeLibraries').storageLibrary,
);
jest.mock(
  'react-native/Libraries/Settings/Settings',
  () => require('../fakes/nativeLibraries').settingsModule,
);
jest.mock('@react-native-community/datetimepicker', () => ({}));

// index.js runs afresh for each start. What it imports is loaded only once.
for (const name of [
  'react',
  'react-native',
  'react-native/Libraries/ReactNative/AppRegistry',
  'react-native-get-random-values',
  '../fakes/nativeLibraries',
  '../../src/app/App',
  '../../src/phone/phoneServices',
  '../../src/state/store',
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

export async function startApp() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.isolateModules(() => require('../../index'));
  const Root = Object.fromEntries(register.mock.calls).Dueleaf();
  render(<Root />);
  await wait();
  return Root;
}

export function startWith(...ledgers) {
  resetDevice(storedBook(ledgers));
  return startApp();
}
