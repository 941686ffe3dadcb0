import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { springLedger } from '../support/builders';
import { launch, ledgerTotals, openLedger } from '../support/user';

function keyboard(event) {
  act(() =>
    DeviceEventEmitter.emit(event, { endCoordinates: { height: 260 } }),
  );
}

test("setup's welcome makes way for the keyboard", async () => {
  await launch();

  keyboard('keyboardDidShow');

  expect(screen.queryByText('Know what you owe every vendor.')).toBeNull();
});

test("the ledger's buttons make way for the keyboard, and come back", async () => {
  await openLedger();

  keyboard('keyboardDidShow');
  expect(screen.queryByText('+ Purchase')).toBeNull();

  keyboard('keyboardDidHide');
  expect(screen.getByText('+ Purchase')).toBeVisible();
});

test.each([
  [915, ['Purchases ₹1,200.00', 'Payments ₹400.00']],
  [568, []],
])(
  'a ledger %i points high shows the totals %j over the keyboard',
  async (height, totals) => {
    Dimensions.set({ window: { width: 360, height, scale: 2, fontScale: 1 } });
    await openLedger(springLedger());

    keyboard('keyboardDidShow');

    expect(ledgerTotals()).toEqual(totals);
  },
);
