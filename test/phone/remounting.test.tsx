import { render, screen } from '@testing-library/react-native';
import { device } from '../fakes/nativeLibraries';
import { addEntry, tap, vendorRows, wait } from '../support/user';
import { startApp, startWith } from './startApp';

test('an entry being saved while the root remounts is kept', async () => {
  const Root = await startWith({});
  const finishWrite = device.storage.nextWrite.hold();
  await tap(/^Metro Supplies,/);
  await addEntry('+ Purchase', '100');

  screen.unmount();
  render(<Root />);
  await wait();
  finishWrite();
  await wait();
  await tap(/^Metro Supplies,/);
  await addEntry('+ Purchase', '7');

  screen.unmount();
  await startApp();
  expect(vendorRows()).toEqual([
    'Metro Supplies, You owe ₹107.00, last entry 7 Jan 2027',
  ]);
});
