import type { StationPair, ThresholdLevel } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { createAreaPath, createLinePath } from '@/components/charts/seriesPaths';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { useThemeColors } from '@/hooks/useThemeColors';

import { usePairTrend } from '../hooks/usePairTrend';

const WIDTH = 44;
const HEIGHT = 28;
const DOT_RADIUS = 2.6;

interface PairSparklineProps {
  pair: StationPair;
  thresholdLevel: ThresholdLevel;
}

/** The last 24 hours in miniature. It draws nothing until the histories have loaded. */
export const PairSparkline = memo(function PairSparkline({ pair, thresholdLevel }: PairSparklineProps) {
  const colors = useThemeColors();
  const trend = usePairTrend(pair).data;
  if (!trend) {
    return null;
  }
  const { startMs, endMs, points, lastPoint, upwardSign } = trend;
  const { color, bandColor } = thresholdLevelStyles[thresholdLevel];
  // The axis includes zero and the first threshold, so that a small difference draws a flat curve.
  const upwardValues = [0, pair.thresholdsHpa.possible, ...points.map((point) => upwardSign * point.value)];
  const valueDomain = [upwardSign * Math.max(...upwardValues), upwardSign * Math.min(...upwardValues)];
  const yScale = scaleLinear(valueDomain, [DOT_RADIUS, HEIGHT - DOT_RADIUS]);
  const xScale = scaleLinear([startMs, endMs], [0, WIDTH - DOT_RADIUS]);

  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path d={createAreaPath(points, xScale, yScale, yScale(0))} fill={colors[bandColor]} />
      <Path d={createLinePath(points, xScale, yScale)} fill="none" stroke={colors[color]} strokeWidth={1.6} />
      <Circle cx={xScale(lastPoint.timeMs)} cy={yScale(lastPoint.value)} r={DOT_RADIUS} fill={colors[color]} />
    </Svg>
  );
});
