import { screen } from '@testing-library/react-native';
import { aPurchase, aVendor } from '../support/builders';
import { pageText } from '../support/pageText';
import { launchWith, openLedger, tap } from '../support/user';

describe('a note of two lines', () => {
  const entries = [
    aPurchase(100, '2027-01-05', { note: 'Flour 2 \r\n\n5 kg salt' }),
  ];

  test('keeps them apart in the ledger', async () => {
    await openLedger({ entries });

    expect(screen.getByText('Flour 2; 5 kg salt')).toBeOnTheScreen();
  });

  test('keeps them apart in the PDF', async () => {
    const { pdfRenderer } = await openLedger({ entries });

    await tap('Statement', 'Share PDF');

    expect(pageText(pdfRenderer.rendered[0])).toContain('Flour 2; 5 kg salt');
  });
});

test.each(['🇮🇳', '👩🏽‍🌾', '❤️'])(
  'a vendor named with %s has that whole sign as its initial',
  async sign => {
    await launchWith({ vendor: aVendor({ name: `${sign}${sign}` }) });

    expect(screen.getByText(sign)).toBeOnTheScreen();
  },
);
