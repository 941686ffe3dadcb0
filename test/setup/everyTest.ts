import fc from 'fast-check';
import { format } from 'node:util';
import { Platform } from 'react-native';
import { setColorScheme, setScreen } from '../support/phoneSettings';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Paper picks its animations by this, and Jest's React Native reports 0.
jest.spyOn(Platform, 'constants', 'get').mockReturnValue({
  ...Platform.constants,
  reactNativeVersion: { minor: 86 },
});

fc.configureGlobal({ seed: 20270107, numRuns: 50 });

let complaints = [];

beforeEach(() => {
  setScreen();
  setColorScheme();
  setTimeZone('Asia/Kolkata');
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00') });

  complaints = [];
  console.error = console.warn = (...words) =>
    complaints.push(format(...words));
});

afterEach(() => {
  if (complaints.length > 0) {
    throw new Error(`The test printed a warning:\n${complaints.join('\n')}`);
  }
});
