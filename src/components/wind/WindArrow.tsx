import { getDownwindDeg } from '@favonio/domain';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { getWindColors, windArrowPaths } from '@/constants/windScale';
import { useThemeColors } from '@/hooks/useThemeColors';

/** The wind of a station that has no reading. */
export const UNKNOWN_WIND = { windKmh: null, gustKmh: null, dirDeg: null };

interface WindArrowProps {
  wind: { windKmh: number | null; gustKmh: number | null; dirDeg: number | null };
  isStale?: boolean;
}

/** The station symbol, centred on the origin of an enclosing Svg. The fill is the mean and the dot is the gust. */
export function WindArrowShape({ wind, isStale = false }: WindArrowProps) {
  const colors = useThemeColors();
  const stroke = isStale ? colors.textSecondary : colors.textPrimary;
  const meanFill = getWindColors(isStale ? null : wind.windKmh, 'mean').fill;

  if (wind.dirDeg === null) {
    return <Circle r={8} fill={meanFill} stroke={stroke} strokeWidth={1.3} />;
  }
  return (
    <G transform={`rotate(${getDownwindDeg(wind.dirDeg)})`} stroke={stroke}>
      <Path d={windArrowPaths.station} fill={meanFill} strokeWidth={1.3} strokeLinejoin="round" />
      {wind.gustKmh !== null && !isStale && (
        <Circle
          cy={2}
          r={3.1}
          fill={getWindColors(wind.gustKmh, 'gust').fill}
          stroke={getWindColors(wind.windKmh, 'mean').text}
        />
      )}
    </G>
  );
}

/** Points downwind. Without a direction it is a disc. */
export function WindArrow({ size = 32, ...shapeProps }: WindArrowProps & { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="-18 -18 36 36" aria-hidden>
      <WindArrowShape {...shapeProps} />
    </Svg>
  );
}
