import { StyleSheet } from 'react-native';

export const fonts = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
};

export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 48 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 26 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 22 },
  value: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 20 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 20 },
});

export type TextVariant = keyof typeof textStyles;
