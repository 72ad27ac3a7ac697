import { StyleSheet } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/constants/colors';

import { useIsDarkTheme } from './useThemeColors';

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
