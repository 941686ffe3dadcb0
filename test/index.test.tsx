import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { device, resetDevice } from './fakes/nativeLibraries';
import { pageText } from './support/pageText';
import { addEntry, addVendor, setUpBusiness, tap, wait } from './support/user';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./fakes/nativeLibraries').fileLibrary,
);
jest.mock(
  'react-native-html-to-pdf',
  () => require('./fakes/nativeLibraries').pdfLibrary,
);
jest.mock(
  'react-native-share',
  () => require('./fakes/nativeLibraries').shareLibrary,
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: name =>
    ({ dueleaf: require('./fakes/fakeStorage').createFakeStorage() })[name],
}));

test("the phone's entry point runs from setup to a shared statement", async () => {
  resetDevice();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const Root = Object.fromEntries(register.mock.calls).Dueleaf();
  render(<Root />);
  await wait();

  await setUpBusiness('Sharma Traders');
  await addVendor('Metro Supplies', '500');
  await tap(/^Metro Supplies,/);
  await addEntry('+ Payment', '500');
  await tap('Statement', 'Share PDF');

  expect(device.sheets[0].name).toBe(
    'Statement - Metro Supplies - to 2027-01-07.pdf',
  );
  expect(pageText(device.sheets[0].content)).toContain(
    'As of 7 Jan 2027, the account is settled',
  );
});
