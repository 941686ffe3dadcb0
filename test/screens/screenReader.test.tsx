import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openLedger, tap, wait } from '../support/user';

describe.each([
  ['a sheet', ['Filter'], /^Filter entries$/],
  ['a dialog', ['More', 'Delete vendor'], /^Delete Metro Supplies/],
])('%s', (_kind, route, heading) => {
  test('hides the screen behind it from a screen reader', async () => {
    await openLedger();

    await tap(...route);

    expect(screen.queryByText('+ Purchase')).toBeNull();
  });

  test('moves a screen reader to its heading', async () => {
    await openLedger();

    await tap(...route);
    await wait(200);

    const [focused] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect(focused.props.children).toMatch(heading);
  });
});
