export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = { card: 12, tile: 16, sheet: 20, pill: 999 };

export const TOUCH_TARGET = 48;

/** What is left of a screen's width inside its padding and a card's. */
export function roomInsideCard(screenWidth: number): number {
  const border = 1;
  return screenWidth - 2 * (space.lg + border + space.lg);
}
