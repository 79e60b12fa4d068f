import { fileURLToPath } from 'node:url';
import { Font } from '@react-pdf/renderer';

export const colors = {
  primary: '#00777A',
  tint: '#E9F5F6',
  text: '#191919',
  textSecondary: '#666666',
  border: '#E0E0E0',
  danger: '#C22B2B',
};

/** DejaVu Sans supplies the glyphs that Cairo lacks, such as Cyrillic and Greek. */
export const FONT_FAMILIES = ['Cairo', 'DejaVu Sans'];

const MAX_WORD_LENGTH = 24;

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
  // The default hyphenation applies English rules to names. This callback splits only a word that could overflow its column.
  Font.registerHyphenationCallback(word =>
    word.length > MAX_WORD_LENGTH ? [...word] : [word],
  );
}
