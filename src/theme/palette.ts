export interface Palette {
  background: string;
  card: string;
  muted: string;
  border: string;
  fieldOutline: string;
  text: string;
  secondText: string;
  /** Actions, payments and advances. */
  green: string;
  greenTint: string;
  /** Purchases, owing and deleting. */
  red: string;
  redTint: string;
  /** Text on a green or red fill. */
  onFill: string;
  header: string;
  headerGradient: string;
  onHeader: string;
  toast: string;
  onToast: string;
  toastAction: string;
  /** Laid over a card while it is pressed. */
  pressed: string;
  backdrop: string;
}

const sameInBoth = {
  header: '#166534',
  headerGradient: 'linear-gradient(135deg, #14532D, #15803D)',
  onHeader: '#FFFFFF',
  onToast: '#FFFFFF',
  toastAction: '#4ADE80',
  pressed: '#80808033',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightPalette: Palette = {
  ...sameInBoth,
  background: '#F9FAFB',
  card: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  fieldOutline: '#6B7280',
  text: '#111827',
  secondText: '#4B5563',
  green: '#15803D',
  greenTint: '#DCFCE7',
  red: '#B91C1C',
  redTint: '#FEE2E2',
  onFill: '#FFFFFF',
  toast: '#1F2937',
};

export const darkPalette: Palette = {
  ...sameInBoth,
  background: '#000000',
  card: '#1F1F23',
  muted: '#2D2D30',
  border: '#3A3A3D',
  fieldOutline: '#71717A',
  text: '#FFFFFF',
  secondText: '#A1A1AA',
  green: '#4ADE80',
  greenTint: '#052E16',
  red: '#F87171',
  redTint: '#450A0A',
  onFill: '#000000',
  toast: '#3F3F46',
};
