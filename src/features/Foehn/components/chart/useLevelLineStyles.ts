import type { FoehnPressureLevel } from '@favonio/domain';

import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

interface LineStyle {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

export function useLevelLineStyles(): Record<FoehnPressureLevel, LineStyle> {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  return {
    surface: { stroke: colors.textPrimary, strokeWidth: 2.6 },
    hpa850: { stroke: chartColors.level850, strokeWidth: 2, strokeDasharray: '6 5' },
    hpa700: { stroke: chartColors.level700, strokeWidth: 2.2, strokeDasharray: '0.1 4.5' },
  };
}
