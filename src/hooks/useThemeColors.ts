import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/constants/colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
