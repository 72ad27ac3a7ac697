import { HOUR_MS, type StationPair } from '@favonio/domain';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { createLinePath } from '@/components/charts/seriesPaths';
import { ThresholdBands } from '@/components/charts/ThresholdBands';
import { TIME_AXIS_HEIGHT, TimeAxis } from '@/components/charts/TimeAxis';
import type { ColorToken } from '@/constants/colors';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatSignedNumber } from '@/utils/formatNumbers';

import type { Trend } from '../hooks/usePairTrend';

const PLOT_HEIGHT = 116;
const AXIS_WIDTH = 28;
const END_DOT_RADIUS = 4.5;
const TIME_STEP_MS = 6 * HOUR_MS;
/** The axis extends this far beyond the `likely` threshold or the peak, to leave room for the labels. */
const THRESHOLD_RANGE_FACTOR = 1.5;
const PEAK_RANGE_FACTOR = 1.15;

export const TREND_CHART_HEIGHT = PLOT_HEIGHT + TIME_AXIS_HEIGHT;

interface PairTrendChartProps {
  pair: StationPair;
  trend: Trend;
  color: ColorToken;
}

export function PairTrendChart({ pair: { pairType, thresholdsHpa }, trend, color }: PairTrendChartProps) {
  const { t } = useTranslation('pressure');
  const colors = useThemeColors();
  const { startMs, endMs, points, firstPoint, lastPoint, upwardSign } = trend;
  const [minHpa = 0, maxHpa = 0] = extent(points, (point) => point.value);
  const rangeHpa = Math.max(
    thresholdsHpa.likely * THRESHOLD_RANGE_FACTOR,
    Math.max(-minHpa, maxHpa) * PEAK_RANGE_FACTOR,
  );
  const yScale = scaleLinear([upwardSign * rangeHpa, -upwardSign * rangeHpa], [0, PLOT_HEIGHT]);
  const summary = t('trend.summary', {
    first: formatSignedNumber(firstPoint.value),
    last: formatSignedNumber(lastPoint.value),
    min: formatSignedNumber(minHpa),
    max: formatSignedNumber(maxHpa),
  });

  function renderPlot(width: number) {
    const plot = { left: AXIS_WIDTH, right: width - END_DOT_RADIUS, top: 0, bottom: PLOT_HEIGHT };
    const xScale = scaleLinear([startMs, endMs], [plot.left, plot.right]);
    return (
      <>
        <ThresholdBands
          plot={plot}
          yScale={yScale}
          thresholdsHpa={thresholdsHpa}
          upperLabel={t(`axis.${pairType}.upper`)}
          lowerLabel={t(`axis.${pairType}.lower`)}
        />
        <Path
          d={createLinePath(points, xScale, yScale)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Circle
          cx={xScale(lastPoint.timeMs)}
          cy={yScale(lastPoint.value)}
          r={END_DOT_RADIUS}
          fill={colors[color]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        <TimeAxis plot={plot} startMs={startMs} endMs={endMs} stepMs={TIME_STEP_MS} endLabel={t('axis.now')} />
      </>
    );
  }

  return (
    <ChartCanvas testID="pair-trend" height={TREND_CHART_HEIGHT} summary={summary}>
      {renderPlot}
    </ChartCanvas>
  );
}
