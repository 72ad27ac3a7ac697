import { DAY_MS, getZurichDate, MINUTE_MS } from '@favonio/domain';
import { pairs } from 'd3-array';
import { useMemo } from 'react';
import { G, Line } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { createTimeTicks } from '@/components/charts/createTimeTicks';
import type { ChartScale, PlotArea } from '@/components/charts/PlotArea';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useToday } from '@/hooks/useToday';

export const DAY_AXIS_HEIGHT = 22;
const MIN_LABEL_WIDTH = 26;

interface DayAxisProps {
  plot: PlotArea;
  xScale: ChartScale;
  startMs: number;
  endMs: number;
}

/** A line at each midnight, and the day's name between the lines. */
export function DayAxis({ plot, xScale, startMs, endMs }: DayAxisProps) {
  const colors = useThemeColors();
  const { formatDayName } = useFormatters();
  const today = useToday();
  const days = useMemo(() => {
    const midnightsMs = createTimeTicks(startMs, endMs, DAY_MS / MINUTE_MS).map((tick) => tick.timeMs);
    return pairs(new Set([startMs, ...midnightsMs, endMs]), (fromMs, toMs) => {
      const date = getZurichDate(fromMs);
      return { fromMs, toMs, isToday: date === today, label: formatDayName(date, today) };
    });
  }, [startMs, endMs, today, formatDayName]);

  return days.map(({ fromMs, toMs, isToday, label }) => {
    const left = xScale(fromMs);
    const right = xScale(toMs);
    return (
      <G key={fromMs}>
        {fromMs > startMs && (
          <Line
            x1={left}
            x2={left}
            y1={plot.top}
            y2={plot.bottom + DAY_AXIS_HEIGHT}
            stroke={colors.textPrimary}
            opacity={0.14}
          />
        )}
        {right - left >= MIN_LABEL_WIDTH && (
          <ChartText
            x={(left + right) / 2}
            y={plot.bottom + DAY_AXIS_HEIGHT / 2 + 2}
            textAnchor="middle"
            fontSize={12}
            color={isToday ? 'textPrimary' : 'textSecondary'}
            weight={isToday ? 'bold' : 'medium'}
          >
            {label}
          </ChartText>
        )}
      </G>
    );
  });
}
