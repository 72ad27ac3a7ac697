import type { Wind, WindgramColumn } from '@favonio/domain';
import { memo } from 'react';
import { G, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { ChartWindArrow } from '@/components/charts/ChartWindArrow';
import type { ChartScale } from '@/components/charts/PlotArea';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useCurrentHourMs } from '@/hooks/useToday';
import { formatNumber, MISSING_VALUE } from '@/utils/formatNumbers';

const PILL = { width: 30, height: 20, rx: 10 };
const ARROW_OFFSET_X = -8;
const ARROW_SCALE = 0.44;

interface WindCellProps {
  wind: Wind | null;
  x: number;
  y: number;
  hasPassed: boolean;
}

interface HourColumnProps {
  column: WindgramColumn;
  isSelected: boolean;
  x: number;
  width: number;
  yScale: ChartScale;
}

/** Memoised, because selecting an hour would otherwise draw all 80 cells again. */
const WindCell = memo(function WindCell({ wind, x, y, hasPassed }: WindCellProps) {
  if (!wind) {
    return (
      <ChartText x={x} y={y} textAnchor="middle">
        {MISSING_VALUE}
      </ChartText>
    );
  }
  return (
    <>
      <ChartWindArrow
        x={x + ARROW_OFFSET_X}
        y={y}
        scale={ARROW_SCALE}
        dirDeg={wind.dirDeg}
        windKmh={hasPassed ? null : wind.windKmh}
      />
      <ChartText
        x={x}
        y={y}
        weight={hasPassed ? 'regular' : 'bold'}
        color={hasPassed ? 'textSecondary' : 'textPrimary'}
      >
        {formatNumber(wind.windKmh)}
      </ChartText>
    </>
  );
});

/** An hour's heading and winds. An hour that has passed is grey. */
export function HourColumn({ column, isSelected, x, width, yScale }: HourColumnProps) {
  const colors = useThemeColors();
  const hasPassed = column.time < useCurrentHourMs();
  const centreX = x + width / 2;
  return (
    <G>
      {isSelected && <Rect {...PILL} x={centreX - PILL.width / 2} fill={colors.primary} />}
      <ChartText
        x={centreX}
        y={PILL.height / 2}
        textAnchor="middle"
        fontSize={12}
        weight="bold"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
      >
        {formatNumber(column.hour)}
      </ChartText>
      {column.cells.map(({ altitudeM, wind }) => (
        <WindCell key={altitudeM} wind={wind} x={centreX} y={yScale(altitudeM)} hasPassed={hasPassed} />
      ))}
    </G>
  );
}
