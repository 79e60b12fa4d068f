import { PixelRatio, StyleSheet } from 'react-native';

export const fonts = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
};

/** Cairo's ascent plus its descent, in em. */
const CAIRO_LINE_HEIGHT = 1.874;

/**
 * Below the font's own line height, iOS shifts text upwards and both platforms clip Arabic marks.
 * So each line gets that height, and negative margins reduce one line to `layoutHeight` in the layout.
 */
function createTextStyle(
  fontFamily: string,
  fontSize: number,
  layoutHeight: number,
) {
  const lineHeight = Math.ceil(fontSize * CAIRO_LINE_HEIGHT);
  return {
    fontFamily,
    fontSize,
    lineHeight,
    marginVertical: (layoutHeight - lineHeight) / 2,
  };
}

export const textStyles = StyleSheet.create({
  display: createTextStyle(fonts.bold, 32, 48),
  figure: createTextStyle(fonts.bold, 22, 34),
  title: createTextStyle(fonts.bold, 18, 28),
  heading: createTextStyle(fonts.bold, 16, 26),
  bodyLarge: createTextStyle(fonts.regular, 16, 26),
  body: createTextStyle(fonts.regular, 14, 22),
  label: createTextStyle(fonts.semiBold, 14, 22),
  value: createTextStyle(fonts.bold, 14, 22),
  caption: createTextStyle(fonts.regular, 12, 20),
  badge: createTextStyle(fonts.semiBold, 12, 20),
});

export type TextVariant = keyof typeof textStyles;

const MIN_LARGE_FONT_SCALE = 1.2;

/** Whether the system's text is so large that one-line layouts must wrap. */
export function isTextLarge(): boolean {
  return PixelRatio.getFontScale() >= MIN_LARGE_FONT_SCALE;
}
