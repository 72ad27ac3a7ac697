import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from '@/constants/colors';
import { createListenerSet } from '@/utils/createListenerSet';

// Every text and icon reads the theme, so they share one subscription to the platform.
const colorSchemeChanges = createListenerSet();
Appearance.addChangeListener(() => colorSchemeChanges.notifyListeners());

function isDarkTheme(): boolean {
  return Appearance.getColorScheme() === 'dark';
}

export function useIsDarkTheme(): boolean {
  return useSyncExternalStore(colorSchemeChanges.addListener, isDarkTheme);
}

export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
