import { StyleSheet } from 'react-native';

/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  tabTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
});

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** A header does not scroll, so its text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.3;
/** Display text, of 26 points or more, is already large and would break inside a word or figure. */
export const MAX_DISPLAY_FONT_SCALE = 1.2;
