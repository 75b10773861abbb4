import { MPLUS1_400Regular } from '@expo-google-fonts/m-plus-1/400Regular';
import { MPLUS1_600SemiBold } from '@expo-google-fonts/m-plus-1/600SemiBold';
import { MPLUS1_700Bold } from '@expo-google-fonts/m-plus-1/700Bold';

export const FONT_ASSETS = { MPLUS1_400Regular, MPLUS1_600SemiBold, MPLUS1_700Bold };

// Each weight is its own family. With a `fontWeight` as well, Android falls back to the system font.
function createTextStyle(fontFamily: keyof typeof FONT_ASSETS, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, letterSpacing: 0 };
}

export const TEXT_STYLES = {
  numeral: createTextStyle('MPLUS1_700Bold', 38, 46),
  headline: createTextStyle('MPLUS1_700Bold', 26, 36),
  title: createTextStyle('MPLUS1_700Bold', 22, 30),
  teamTitle: createTextStyle('MPLUS1_700Bold', 19, 26),
  resultNameLarge: createTextStyle('MPLUS1_600SemiBold', 28, 38),
  resultName: createTextStyle('MPLUS1_600SemiBold', 22, 30),
  section: createTextStyle('MPLUS1_600SemiBold', 17, 24),
  input: createTextStyle('MPLUS1_400Regular', 17, 24),
  rowTitle: createTextStyle('MPLUS1_600SemiBold', 15, 22),
  body: createTextStyle('MPLUS1_400Regular', 15, 22),
  label: createTextStyle('MPLUS1_600SemiBold', 14, 20),
  captionStrong: createTextStyle('MPLUS1_600SemiBold', 13, 19),
  caption: createTextStyle('MPLUS1_400Regular', 13, 19),
  badge: createTextStyle('MPLUS1_600SemiBold', 12, 17),
};

export type TextVariant = keyof typeof TEXT_STYLES;
