import { weatherChartColors } from '@/constants/weatherChartColors';

import { useIsDarkTheme } from './useThemeColors';

export function useWeatherChartColors() {
  return useIsDarkTheme() ? weatherChartColors.dark : weatherChartColors.light;
}
