import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

export const colors = {
  primary: '#00777A',
  tint: '#E9F5F6',
  text: '#191919',
  textSecondary: '#666666',
  border: '#E0E0E0',
  danger: '#C22B2B',
  surface: '#FFFFFF',
  outline: '#B5B5B5',
  finding: '#5B6B7C',
  warning: '#A34F00',
  warningFill: '#FDD9B0',
  success: '#007552',
  successFill: '#54B196',
};

/** DejaVu Sans supplies the glyphs that Cairo lacks, such as Cyrillic and Greek. */
export const FONT_FAMILIES = ['Cairo', 'DejaVu Sans'];

const SCRIPT_FONTS = [
  {
    family: 'Noto Sans Devanagari',
    subset: 'devanagari',
    pattern: /\p{Script=Devanagari}/u,
  },
  // react-pdf misplaces the parts of Noto Sans Bengali's conjuncts.
  {
    family: 'Noto Serif Bengali',
    subset: 'bengali',
    pattern: /\p{Script=Bengali}/u,
  },
  { family: 'Noto Sans Tamil', subset: 'tamil', pattern: /\p{Script=Tamil}/u },
];

/** react-pdf reads a font's file when a text first names its family, so only the scripts in `text` are added. */
export function listFontFamilies(text: string): string[] {
  const scriptFonts = SCRIPT_FONTS.filter(({ pattern }) => pattern.test(text));
  return [...FONT_FAMILIES, ...scriptFonts.map(({ family }) => family)];
}

const MAX_WORD_LENGTH = 24;

const graphemeSegmenter = new Intl.Segmenter();

function splitGraphemes(word: string): string[] {
  return Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
}

function getScriptFontPath(
  family: string,
  subset: string,
  weight: number,
): string {
  const name = family.toLowerCase().replaceAll(' ', '-');
  return createRequire(import.meta.url).resolve(
    `@fontsource/${name}/files/${name}-${subset}-${weight}-normal.woff`,
  );
}

function getFontPath(fileName: string): string {
  return fileURLToPath(
    new URL(`../../../assets/fonts/${fileName}`, import.meta.url),
  );
}

export function registerFonts(): void {
  Font.register({
    family: 'Cairo',
    fonts: [
      { src: getFontPath('Cairo-Regular.ttf') },
      { src: getFontPath('Cairo-Bold.ttf'), fontWeight: 'bold' },
    ],
  });
  Font.register({
    family: 'DejaVu Sans',
    fonts: [
      { src: getFontPath('DejaVuSans.ttf') },
      { src: getFontPath('DejaVuSans-Bold.ttf'), fontWeight: 'bold' },
    ],
  });
  for (const { family, subset } of SCRIPT_FONTS) {
    Font.register({
      family,
      fonts: [
        { src: getScriptFontPath(family, subset, 400) },
        { src: getScriptFontPath(family, subset, 700), fontWeight: 'bold' },
      ],
    });
  }
  // The default hyphenation applies English rules to names. This callback splits only a word that could overflow its column.
  Font.registerHyphenationCallback(word =>
    word.length > MAX_WORD_LENGTH ? splitGraphemes(word) : [word],
  );
}
