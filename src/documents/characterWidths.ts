// The phone prints in its own fonts, which we cannot measure. So each width
// here is the widest among Roboto, Arial and Noto Sans, rounded up, in
// multiples of the font size. Indian scripts are rounded up further, because
// an iPhone has other fonts for them.

type Group = [widthEm: number, characters: string];

interface Script {
  from: number;
  letterEm: number;
  /** A vowel sign that stands beside its letter. */
  signEm: number;
}

const LATIN: Group[] = [
  [0.25, "ijl'‘’"],
  [0.28, 'I.,:;![]| \u00A0\u202F'],
  [0.33, 't'],
  [0.35, 'fr(){}`'],
  [0.44, '-/\\*"“”'],
  [0.5, 'vyz'],
  [0.52, 'ksx'],
  [0.54, 'c'],
  [0.56, 'aehnuJL?_^'],
  [0.58, 'go0123456789$'],
  [0.6, 'bdpq+<=>'],
  [0.68, 'ABEFKPSTVXYZ#&~₹€£'],
  [0.73, 'CDHNRU'],
  [0.78, 'wGOQ'],
  [0.89, 'mM%'],
  [1.02, 'W@'],
];

const OTHER_NUMERALS: Group[] = [
  [0.35, '٫٬'],
  [0.65, '٠١٢٣٤٥٦٧٨٩'],
  [0.65, '۰۱۲۳۴۵۶۷۸۹'],
  [0.65, '०१२३४५६७८९'],
  [0.65, '০১২৩৪৫৬৭৮৯'],
];

/** Each runs up to the next one's first code point. */
const SCRIPTS: Script[] = [
  { from: 0x0000, letterEm: 1.05, signEm: 0.3 }, // Europe, Hebrew, Arabic
  { from: 0x0900, letterEm: 0.8, signEm: 0.3 }, // Devanagari to Odia
  { from: 0x0b80, letterEm: 1.1, signEm: 0.3 }, // Tamil
  { from: 0x0c00, letterEm: 0.8, signEm: 0.4 }, // Telugu, Kannada
  { from: 0x0d00, letterEm: 1.1, signEm: 0.4 }, // Malayalam, Sinhala
  { from: 0x0e00, letterEm: 1, signEm: 0.6 }, // Thai, Lao
  { from: 0x0f00, letterEm: 1.4, signEm: 1.4 }, // Rarer scripts, symbols
  { from: 0x2e80, letterEm: 1.1, signEm: 1.1 }, // Chinese, Japanese, Korean
  { from: 0xe000, letterEm: 1.45, signEm: 1.45 }, // Emoji
];

/** Letters that are wider than the rest of their script. */
const WIDE_LETTERS: Group[] = [
  [1, 'ऋॠखॐৠঅঊঋঐঔকজফਆਇਈઅઊઋઍએઐજણભૐૠଆଊଋଐଔଫଭଲୟୠఈఌఞణఱಅಆಐಖಘಛಞಟಣ'],
  [1.2, 'आऑऒओऔॴॵআঞઆઑઓઔஅஇஶௐఊఘమహಈಋಮഌഫഷഹൽඥණ'],
  [1.4, 'ஆஞனஷஸఝయౡಉಝಯഎഏഓഘഛഡഢണബസൟൡൿඌඍඖඤ'],
  [1.4, 'سشصضښ'],
  [1.7, 'ੴஊணஹఋಊೠഅആഊഔഝഞൺඎඐඓඣ'],
  [2.1, 'ஔౠഈഐ'],
];

/** Likewise for vowel signs, which are shown here on a dotted circle. */
const WIDE_SIGNS: Group[] = [
  [0.4, '◌ে◌ৈ◌ୀ◌ా◌ొ◌ో◌ౌ◌ౣ◌್◌ു◌ൂ◌ൃ'],
  [0.6, '◌ং◌ঃ◌ଃ◌େ◌ୈ◌ం◌ూ◌ಂ◌ಾ◌ೇ◌ೌ◌ം◌ാ◌േ◌ං◌ෘ'],
  [0.8, '◌ো◌ৌ◌ୋ◌ୌ◌ா◌ே◌ౄ◌ೂ◌ೊ◌െ◌ൗ◌ෙ◌ේ'],
  [1.2, '◌ெ◌ை◌ௗ◌ೋ◌ോ◌ො◌ෝ◌ෞ'],
  [1.4, '◌ோ◌ൊ◌ෛ'],
  [1.7, '◌ொ◌ൈ◌ൌ'],
  [2.1, '◌ௌ'],
];

/** A whole phrase in one character, with which some traders open a note. */
const BISMILLAH: Group = [12, '\uFDFD'];

const GROUPS = [
  ...LATIN,
  ...OTHER_NUMERALS,
  ...WIDE_LETTERS,
  ...WIDE_SIGNS,
  BISMILLAH,
];

// A mark above or below its letter, or a joiner or direction mark.
const TAKES_NO_ROOM = /[\p{Mn}\p{Cf}]/u;
const VOWEL_SIGN = /\p{Mc}/u;

/** The listed characters, and then each other one as it is met. */
const knownWidths = new Map(
  GROUPS.flatMap(([widthEm, characters]) =>
    [...characters].map(character => [character, widthEm] as const),
  ),
);

function widthByScript(character: string): number {
  if (TAKES_NO_ROOM.test(character)) {
    return 0;
  }
  const codePoint = character.codePointAt(0) ?? 0;
  const [script] = SCRIPTS.filter(({ from }) => from <= codePoint).slice(-1);
  return VOWEL_SIGN.test(character) ? script.signEm : script.letterEm;
}

export function characterWidth(character: string): number {
  let widthEm = knownWidths.get(character);
  if (widthEm === undefined) {
    widthEm = widthByScript(character);
    knownWidths.set(character, widthEm);
  }
  return widthEm;
}
