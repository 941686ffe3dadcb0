import type { EntryType } from '../domain/records';

/** The palette's colours that text and icons can have. */
export type Tone =
  | Accent
  | 'text'
  | 'secondText'
  | 'onFill'
  | 'onHeader'
  | 'onToast'
  | 'toastAction';

export type Accent = 'green' | 'red';

export const TINTS = { green: 'greenTint', red: 'redTint' } as const;

export const TYPE_TONES: Record<EntryType, Accent> = {
  purchase: 'red',
  payment: 'green',
};

export function balanceTone(balanceMinor: number): Tone {
  if (balanceMinor === 0) {
    return 'secondText';
  }
  return balanceMinor > 0 ? 'red' : 'green';
}
