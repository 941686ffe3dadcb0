import { fireEvent, screen } from '@testing-library/react-native';
import { aPurchase, springLedger } from '../support/builders';
import {
  addEntry,
  balance,
  control,
  doubleTap,
  entryRows,
  fill,
  openLedger,
  pickChoice,
  pickDay,
  restart,
  tap,
  vendorRows,
  wait,
} from '../support/user';

describe('saving', () => {
  test.each(['Save', 'Save and add another'])(
    'two taps on "%s" store one entry',
    async button => {
      const phone = await openLedger();
      await tap('+ Purchase');
      await fill('Amount', '10');

      await doubleTap(button);

      await restart(phone);
      expect(vendorRows()).toEqual([
        'Metro Supplies, You owe ₹10.00, last entry 7 Jan 2027',
      ]);
    },
  );

  test('a failed write changes no balance', async () => {
    const { storage } = await openLedger();
    storage.nextWrite.fail();

    await addEntry('+ Purchase', '10');
    await tap('Back', 'Discard');

    expect(balance()).toHaveTextContent('Settled');
  });

  test('a failed save and its retry store one entry', async () => {
    const phone = await openLedger();
    phone.storage.nextWrite.fail();
    await addEntry('+ Purchase', '10');

    await tap('Save');

    await restart(phone);
    expect(vendorRows()).toEqual([
      'Metro Supplies, You owe ₹10.00, last entry 7 Jan 2027',
    ]);
  });

  test('Back during a save offers no Discard that could not be kept', async () => {
    const { storage } = await openLedger();
    storage.nextWrite.hold();
    await addEntry('+ Purchase', '10');

    await tap('Back');

    expect(screen.queryByText('Discard')).toBeNull();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
  });

  test('the form stays open until the entry is stored', async () => {
    const { storage } = await openLedger();
    const finishWrite = storage.nextWrite.hold();

    await addEntry('+ Purchase', '10');
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();

    finishWrite();
    await wait();
    expect(balance()).toHaveTextContent('You owe ₹10.00');
  });
});

describe('editing', () => {
  test('changes every field', async () => {
    await openLedger({
      entries: [
        aPurchase(10_00, '2027-01-05', { note: 'Rice', reference: 'A' }),
      ],
    });
    await tap(/^Purchase of/);

    await fill('Amount', '25');
    await pickChoice('Type', 'payment');
    await pickDay('Date', '2027-01-02');
    await fill('Note', '');
    await fill('Reference number', ' B ');
    await tap('Save');

    expect(entryRows()).toEqual([
      'Payment of ₹25.00 on 2 Jan 2027, B, Advance paid ₹25.00',
    ]);
  });

  test('Delete asks with the amount and date', async () => {
    await openLedger(springLedger());

    await tap(/^Payment of ₹300.00/, 'Delete');

    expect(
      screen.getByText('Delete the ₹300.00 payment of 1 Mar 2026?'),
    ).toBeVisible();
  });

  test('a delete under way cannot be dismissed', async () => {
    const { storage } = await openLedger(springLedger());
    storage.nextWrite.hold();

    await tap(/^Payment of ₹300.00/, 'Delete', 'Delete', 'Close');

    expect(screen.getByText(/^Delete the/)).toBeVisible();
  });

  test('a Save that lands just after Delete does not bring the entry back', async () => {
    const phone = await openLedger({ entries: [aPurchase(10_00)] });
    await tap(/^Purchase of/);
    const save = control('Save');
    const finishDeleting = phone.storage.nextWrite.hold();
    await tap('Delete', 'Delete');

    fireEvent.press(save);
    await wait();
    finishDeleting();
    await wait();

    await restart(phone);
    expect(vendorRows()).toEqual(['Metro Supplies, Settled, no entries yet']);
  });

  test('a failed delete says so and keeps the entry', async () => {
    const { storage } = await openLedger(springLedger());
    storage.nextWrite.fail();

    await tap(/^Payment of ₹300.00/, 'Delete', 'Delete', 'Cancel', 'Back');

    expect(screen.getByText('Could not delete, try again')).toBeOnTheScreen();
    expect(entryRows()).toHaveLength(4);
  });
});
