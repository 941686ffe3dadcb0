import { FakeDayPicker } from './FakeDayPicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeStorage } from './fakeStorage';

/** The app's services, on a phone whose storage holds `storedValues`. */
export function fakePhone(storedValues = {}, locale = 'en-IN') {
  return {
    ...createFakeFiles(),
    storage: createFakeStorage(storedValues),
    DayPicker: FakeDayPicker,
    keepOutOfCloudBackups: async () => {},
    locale,
  };
}
