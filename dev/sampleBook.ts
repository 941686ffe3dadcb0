import moment from 'moment';
import { v4 as uuid } from 'uuid';
import { dayOf } from '../src/domain/days';
import type { AppStore } from '../src/state/store';
import {
  addEntries,
  saveSettings,
  saveVendor,
} from '../src/state/thunks/changes';
import { openBook } from '../src/state/thunks/launch';

/** A purchase has a positive amount here, and a payment a negative one. */
type SampleEntry = [
  daysAgo: number,
  minor: number,
  note: string,
  reference?: string,
];

interface SampleVendor {
  name: string;
  phone: string | null;
  openingBalanceMinor: number;
  entries: SampleEntry[];
}

const VENDORS: SampleVendor[] = [
  {
    name: 'Rao Transport',
    phone: null,
    openingBalanceMinor: 0,
    entries: [
      [33, 3_200_00, 'Two trips from the market', 'LR-5521'],
      [27, -3_200_00, 'Cash'],
    ],
  },
  {
    name: 'Annapurna Mills',
    phone: '+91 90000 11223',
    openingBalanceMinor: 60_000_00,
    entries: [
      [48, 85_000_00, 'Basmati rice, 40 bags', 'AM/2210'],
      [30, -90_000_00, 'Bank transfer', 'N3420981177'],
      [9, 70_000_00, 'Atta, 50 bags', 'AM/2304'],
    ],
  },
  {
    name: 'City Packaging',
    phone: '+91 90000 44556',
    openingBalanceMinor: 0,
    entries: [
      [19, 4_000_00, 'Paper bags, 2,000', 'CP-77'],
      [5, -6_000_00, 'UPI, with an advance for printed bags'],
    ],
  },
  {
    name: 'Gupta Dairy',
    phone: '+91 90000 77889',
    openingBalanceMinor: 0,
    entries: [
      [15, 2_640_00, 'Milk and curd for the week'],
      [8, -2_640_00, 'Cash'],
      [1, 2_750_00, 'Milk, curd and paneer'],
    ],
  },
  {
    name: 'Metro Supplies',
    phone: '+91 98765 43210',
    openingBalanceMinor: 500_00,
    entries: [
      [
        35,
        15_000_00,
        'Wheat flour, 20 bags, and sugar, 4 bags, delivered to the back store',
        'INV-091',
      ],
      [23, -15_000_00, 'Cheque', '004512'],
      [10, 13_550_50, 'Cooking oil', 'INV-104'],
      [3, -10_000_00, 'UPI'],
      [0, 14_400_00, 'Rice, 12 bags', 'INV-118'],
    ],
  },
];

/** Enters a small shop's book through the app's own thunks. */
export async function writeSampleBook({ dispatch }: AppStore): Promise<void> {
  await dispatch(openBook());
  await dispatch(
    saveSettings({ businessName: 'Sharma Traders', currency: 'INR' }),
  );

  for (const { entries, ...vendor } of VENDORS) {
    const vendorId = uuid();
    await dispatch(saveVendor({ ...vendor, id: vendorId, note: null }));
    for (const [daysAgo, minor, note, reference = null] of entries) {
      await dispatch(
        addEntries([
          {
            id: uuid(),
            vendorId,
            type: minor > 0 ? 'purchase' : 'payment',
            amountMinor: Math.abs(minor),
            date: dayOf(moment().subtract(daysAgo, 'days').toDate()),
            note,
            reference,
          },
        ]),
      );
    }
  }
}
