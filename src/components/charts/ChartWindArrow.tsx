import { getDownwindDeg } from '@favonio/domain';
import { Path } from 'react-native-svg';

import { getWindColors, windArrowPaths } from '@/constants/windScale';
import { useThemeColors } from '@/hooks/useThemeColors';

interface ChartWindArrowProps {
  x: number;
  y: number;
  windKmh: number | null;
  dirDeg: number;
  scale?: number;
}

/** A small downwind arrow inside a chart, coloured by the mean speed. */
export function ChartWindArrow({ x, y, windKmh, dirDeg, scale = 0.55 }: ChartWindArrowProps) {
  const colors = useThemeColors();
  return (
    <Path
      d={windArrowPaths.chart}
      transform={`translate(${x} ${y}) rotate(${getDownwindDeg(dirDeg)}) scale(${scale})`}
      fill={getWindColors(windKmh, 'mean').fill}
      stroke={colors.textPrimary}
      strokeWidth={1 / scale}
      strokeLinejoin="round"
    />
  );
}
