import { screen } from '@testing-library/react-native';
import { aVendor } from '../support/builders';
import {
  addVendor,
  fill,
  launchWith,
  openLedger,
  tap,
  vendorNames,
} from '../support/user';

test.each([' \u200B ', '\u200D', '\u3164', '\u2800\uFE0F'])(
  '%j is no name',
  async name => {
    await launchWith();

    await addVendor(name);

    expect(screen.getByRole('alert')).toHaveTextContent(
      "Enter the vendor's name",
    );
  },
);

test.each([
  [' café metro ', 'Café Metro'],
  ['CAFÉ   METRO', 'Café Metro'],
  ['Cafe\u0301\u00A0Metro', 'Café Metro'],
  ['Café\u200C Metro \u200D', 'Café Metro'],
  ['ipek gıda', 'İpek Gıda'],
  ['İPEK GIDA', 'İpek Gıda'],
  ['STRASSE', 'Straße'],
  ['κωστας', 'ΚΩΣΤΑΣ'],
  ['كريمي', 'کریمی'],
])('%j is refused beside %s', async (name, stored) => {
  await launchWith({ vendor: aVendor({ name: stored }) });

  await addVendor(name);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'A vendor with this name exists',
  );
});

test('an accent makes another name', async () => {
  await launchWith({ vendor: aVendor({ name: 'Café Metro' }) });

  await addVendor('Cafe Metro');

  expect(vendorNames()).toEqual(['Cafe Metro', 'Café Metro']);
});

test('a vendor stored beside another of its name can still be edited', async () => {
  await launchWith(
    { vendor: aVendor({ name: 'İpek Gıda' }) },
    { vendor: aVendor({ id: 'twin', name: 'ipek gıda' }) },
  );
  await tap(/^ipek gıda,/, 'More', 'Edit vendor');

  await fill('Phone', '555 0101');
  await tap('Save');

  expect(screen.getByText('555 0101')).toBeVisible();
});

test('renames a vendor to its own name in another case', async () => {
  await openLedger();
  await tap('More', 'Edit vendor');

  await fill('Name', ' METRO  SUPPLIES ');
  await tap('Save', 'Back');

  expect(vendorNames()).toEqual(['METRO SUPPLIES']);
});
