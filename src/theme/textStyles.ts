// Android finds a font by its file name and iOS by its PostScript name, and
// these are both. A fontWeight on top would make Android look for another file.
export const fonts = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

/** Text follows the phone's text size up to 200%. */
export const MAX_TEXT_SCALE = 2;

// Most styles leave the line height to the font, so tall scripts are not clipped.
export const textStyles = {
  headline: { fontFamily: fonts.bold, fontSize: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 24 },
  title: { fontFamily: fonts.bold, fontSize: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 16 },
  subtitle: { fontFamily: fonts.medium, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  paragraph: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14 },
  detail: { fontFamily: fonts.regular, fontSize: 14 },
  small: { fontFamily: fonts.regular, fontSize: 13 },
  badge: { fontFamily: fonts.medium, fontSize: 12 },
  /** For words inside other text, whose size they keep. */
  emphasis: { fontFamily: fonts.bold },
};

export type TextVariant = keyof typeof textStyles;
export type SizedVariant = Exclude<TextVariant, 'emphasis'>;

const LARGE_VARIANTS: TextVariant[] = ['headline', 'figure', 'title'];

/** As in the systems' own apps, text that is large already grows less. */
export function maxScaleOf(variant: TextVariant): number {
  return LARGE_VARIANTS.includes(variant) ? 1.35 : MAX_TEXT_SCALE;
}

// A little more than Roboto Bold takes, in ems.
const DIGIT_WIDTH = 0.6;
const MARK_WIDTH = 0.3;
const SIGN_WIDTH = 0.9;

function widthOfCharacter(character: string): number {
  if (/[\p{Nd}a-z]/u.test(character)) {
    return DIGIT_WIDTH;
  }
  return /[.,\s]/.test(character) ? MARK_WIDTH : SIGN_WIDTH;
}

/** The room that an amount needs, guessed on the wide side. */
export function widthOfFigure(
  text: string,
  variant: SizedVariant,
  fontScale: number,
): number {
  const ems = [...text].reduce(
    (sum, character) => sum + widthOfCharacter(character),
    0,
  );
  return (
    ems *
    textStyles[variant].fontSize *
    Math.min(fontScale, maxScaleOf(variant))
  );
}
