import { within } from '@testing-library/react-native';
import { aVendor } from '../support/builders';
import { setScreen } from '../support/phoneSettings';
import { control, launchWith } from '../support/user';

beforeEach(() => setScreen({ width: 320, height: 568, fontScale: 2 }));

test.each([
  [1_25_000_00, '₹1,25,000.00', false],
  [99_999_999_999, '₹99,99,99,999.99', true],
])(
  '%i shows as %s, and may shrink: %s',
  async (openingBalanceMinor, text, mayShrink) => {
    await launchWith({ vendor: aVendor({ openingBalanceMinor }) });

    expect(within(control(/^Metro Supplies,/)).getByText(text)).toHaveProp(
      'adjustsFontSizeToFit',
      mayShrink,
    );
  },
);
