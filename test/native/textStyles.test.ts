import { readFileSync } from 'node:fs';
import { textStyles } from '../../src/styles';

/** Returns the ascent plus the descent of a TrueType font, in em. */
function readFontLineHeight(fontFamily) {
  const font = readFileSync(`src/assets/fonts/${fontFamily}.ttf`);
  const getTableOffset = tag => font.readUInt32BE(font.indexOf(tag) + 8);
  const unitsPerEm = font.readUInt16BE(getTableOffset('head') + 18);
  const ascender = font.readInt16BE(getTableOffset('hhea') + 4);
  const descender = font.readInt16BE(getTableOffset('hhea') + 6);
  return (ascender - descender) / unitsPerEm;
}

it.each(Object.entries(textStyles))(
  "gives %s at least its font's own line height",
  (_variant, { fontFamily, fontSize, lineHeight }) => {
    expect(lineHeight).toBeGreaterThanOrEqual(
      fontSize * readFontLineHeight(fontFamily),
    );
  },
);
