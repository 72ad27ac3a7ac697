import { airspaceColors, airspaceContainerColors, darkSurfaceAirspaceColors } from '@/constants/airspaceColors';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

/** The airspace colours for the current theme's surfaces. */
export function useAirspaceColors() {
  return useIsDarkTheme()
    ? { lineColors: darkSurfaceAirspaceColors, containerColors: airspaceContainerColors.dark }
    : { lineColors: airspaceColors, containerColors: airspaceContainerColors.light };
}
