import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  black: 'Roboto_900Black',
} as const;
export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight) {
  return { fontSize, lineHeight, fontFamily: fontFamilies[weight] };
}

const uppercase = { textTransform: 'uppercase', letterSpacing: 0.6 } satisfies TextStyle;

export const typography = {
  display: createTextStyle(76, 80, 'black'),
  metricLarge: createTextStyle(26, 30, 'black'),
  metricSmall: createTextStyle(20, 24, 'black'),
  headline: createTextStyle(32, 38, 'bold'),
  titleLarge: createTextStyle(22, 28, 'bold'),
  titleMedium: createTextStyle(18, 24, 'bold'),
  titleSmall: createTextStyle(16, 22, 'bold'),
  body: createTextStyle(14, 20, 'regular'),
  bodySmall: createTextStyle(13, 18, 'regular'),
  caption: createTextStyle(12, 16, 'regular'),
  axisLabel: createTextStyle(11, 16, 'medium'),
  sectionLabel: { ...createTextStyle(13, 16, 'bold'), ...uppercase },
  overline: { ...createTextStyle(11, 16, 'bold'), ...uppercase },
};
export type TextVariant = keyof typeof typography;
