import { device, resetDevice } from '../fakes/nativeLibraries';
import { aVendor, storedBook } from '../support/builders';
import { spoken } from '../support/user';
import { startApp } from './startApp';

test.each([
  ['en_US@rg=inzzzz', '₹1,25,000.00'],
  ['en_GB@calendar=gregorian;rg=inzzzz', '₹1,25,000.00'],
  ['en_IN@rg=uszzzz', '₹125,000.00'],
  ['zh-Hans_CN@rg=sgzzzz', '₹125,000.00'],
])('an iPhone set to %s shows %s', async (appleLocale, total) => {
  resetDevice(
    storedBook([{ vendor: aVendor({ openingBalanceMinor: 1_25_000_00 }) }]),
  );
  device.appleLocale = appleLocale;

  await startApp();

  expect(spoken(/^Total payable/)).toEqual([`Total payable ${total}`]);
});
