import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useIsDarkTheme, useThemeColors } from '@/hooks/useThemeColors';

export function useNavigationTheme(): Theme {
  const isDark = useIsDarkTheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [isDark, colors],
  );
}
