import { screen } from '@testing-library/react-native';
import { fill, launchWith, tap } from '../support/user';

const TO_ENTRY = [/^Metro Supplies,/, '+ Purchase'];
const TO_VENDOR = ['Add vendor'];
const TO_SETTINGS = ['Settings'];

async function type(route, label, text) {
  const phone = await launchWith({});
  await tap(...route);
  await fill(label, text);
  return phone;
}

describe.each([
  ['entry form', TO_ENTRY, 'Amount'],
  ['vendor form', TO_VENDOR, 'Name'],
  ['settings form', TO_SETTINGS, 'Business name'],
])('the changed %s', (_form, route, label) => {
  test('keeps its input when leaving is cancelled', async () => {
    await type(route, label, '42');

    await tap('Back', 'Cancel');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('42');
  });

  test('closes unsaved on Discard', async () => {
    const { storage } = await type(route, label, '42');

    await tap('Back', 'Discard');

    expect(screen.queryByLabelText(label)).toBeNull();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('holds back the iOS swipe', async () => {
    await type(route, label, '42');

    expect(
      screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true }),
    ).not.toHaveLength(0);
  });

  test('keeps its input when the write fails', async () => {
    const { storage } = await type(route, label, '42');
    storage.nextWrite.fail();

    await tap('Save');

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('42');
  });
});

describe.each([
  ['Business name', 60, TO_SETTINGS, 'Business name'],
  ['Name', 100, TO_VENDOR, 'Name'],
  ['Phone', 30, TO_VENDOR, 'Name'],
  ['Note', 500, TO_VENDOR, 'Name'],
  ['Note', 500, TO_ENTRY, 'Amount'],
  ['Reference number', 60, TO_ENTRY, 'Amount'],
])('%s, which holds %i characters,', (label, limit, route, requiredLabel) => {
  test('names its limit and keeps a longer text', async () => {
    await type(route, label, 'x'.repeat(limit + 1));

    await tap('Save');

    expect(
      screen.getByText(`Use at most ${limit} characters (now ${limit + 1})`),
    ).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(
      'x'.repeat(limit + 1),
    );
  });

  test('saves that many emoji', async () => {
    const { storage } = await type(route, requiredLabel, '42');
    await fill(label, '🌾'.repeat(limit));

    await tap('Save');

    expect([...storage.values.values()].join()).toContain(
      `"${'🌾'.repeat(limit)}"`,
    );
  });
});
