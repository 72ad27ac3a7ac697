import { MINUTE_MS } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';
import { G, Line } from 'react-native-svg';

import { typography } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ChartText, estimateTextWidth } from './ChartText';
import { createTimeTicks } from './createTimeTicks';
import type { PlotArea } from './PlotArea';

export const TIME_AXIS_HEIGHT = 22;
const TICK_LENGTH = 4;
const LABEL_OFFSET_Y = 14;
const HALF_LABEL_WIDTH = 15;
const END_LABEL_GAP = 8;

interface TimeAxisProps {
  plot: PlotArea;
  startMs: number;
  endMs: number;
  stepMs: number;
  /** Drawn at the right edge, such as "Now". */
  endLabel?: string;
}

/** Clock times below a plot, with the weekday at midnight. It needs TIME_AXIS_HEIGHT below `plot.bottom`. */
export function TimeAxis({ plot, startMs, endMs, stepMs, endLabel }: TimeAxisProps) {
  const colors = useThemeColors();
  const { formatTime } = useFormatters();
  const ticks = useMemo(
    () =>
      createTimeTicks(startMs, endMs, stepMs / MINUTE_MS).map((tick) => ({
        ...tick,
        label: formatTime(tick.timeMs, tick.isMidnight ? 'weekday' : 'time'),
      })),
    [startMs, endMs, stepMs, formatTime],
  );
  const xScale = scaleLinear([startMs, endMs], [plot.left, plot.right]);
  const endLabelWidth = endLabel ? estimateTextWidth(endLabel, typography.axisLabel.fontSize) + END_LABEL_GAP : 0;
  const maxTickX = plot.right - HALF_LABEL_WIDTH - endLabelWidth;
  const visibleTicks = ticks.map((tick) => ({ ...tick, x: xScale(tick.timeMs) })).filter(({ x }) => x <= maxTickX);
  const labelY = plot.bottom + LABEL_OFFSET_Y;

  return (
    <G>
      {visibleTicks.map(({ timeMs, x, label, isMidnight }) => (
        <G key={timeMs}>
          <Line x1={x} x2={x} y1={plot.bottom} y2={plot.bottom + TICK_LENGTH} stroke={colors.border} />
          <ChartText x={x} y={labelY} textAnchor="middle" weight={isMidnight ? 'bold' : 'medium'}>
            {label}
          </ChartText>
        </G>
      ))}
      {endLabel !== undefined && (
        <ChartText x={plot.right} y={labelY} textAnchor="end" color="textPrimary" weight="bold">
          {endLabel}
        </ChartText>
      )}
    </G>
  );
}
