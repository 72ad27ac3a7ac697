import { FOEHN_PRESSURE_LEVELS, type FoehnHour } from '@favonio/domain';
import { Circle, G, Path } from 'react-native-svg';

import { ChartMarker } from '@/components/charts/ChartMarker';
import type { ChartScale } from '@/components/charts/PlotArea';
import { createLinePath } from '@/components/charts/seriesPaths';
import { useThemeColors } from '@/hooks/useThemeColors';

import { useLevelLineStyles } from './useLevelLineStyles';

/** The surface is drawn last, above the others. */
const DRAWING_ORDER = [...FOEHN_PRESSURE_LEVELS].reverse();

interface FoehnCurvesProps {
  measuredPoints: { timeMs: number; value: number }[];
  hours: FoehnHour[];
  cursorHour: FoehnHour;
  xScale: ChartScale;
  yScale: ChartScale;
}

export function FoehnCurves({ measuredPoints, hours, cursorHour, xScale, yScale }: FoehnCurvesProps) {
  const colors = useThemeColors();
  const lineStyles = useLevelLineStyles();
  const latestPoint = measuredPoints.at(-1);
  return (
    <G strokeLinecap="round">
      <Path
        d={createLinePath(measuredPoints, xScale, yScale)}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2.6}
      />
      {DRAWING_ORDER.map((level) => {
        const points = hours.map((hour) => ({ timeMs: hour.time, value: hour[level] }));
        const cursorHpa = cursorHour[level];
        return (
          <G key={level}>
            <Path d={createLinePath(points, xScale, yScale)} fill="none" {...lineStyles[level]} />
            {cursorHpa !== null && (
              <ChartMarker x={xScale(cursorHour.time)} y={yScale(cursorHpa)} stroke={lineStyles[level].stroke} />
            )}
          </G>
        );
      })}
      {latestPoint && (
        <Circle
          cx={xScale(latestPoint.timeMs)}
          cy={yScale(latestPoint.value)}
          r={4}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      )}
    </G>
  );
}
