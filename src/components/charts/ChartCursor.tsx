import { clampNumber } from '@favonio/domain';
import { G, Line, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { ChartText, estimateTextWidth } from './ChartText';
import type { PlotArea } from './PlotArea';

export const CURSOR_PILL_HEIGHT = 22;
const PILL_PADDING = 9;
const FONT_SIZE = 12;

interface ChartCursorProps {
  plot: PlotArea;
  x: number;
  label: string;
}

/** A dashed line through the plot, below a pill that needs CURSOR_PILL_HEIGHT above `plot.top`. */
export function ChartCursor({ plot, x, label }: ChartCursorProps) {
  const colors = useThemeColors();
  const pillWidth = estimateTextWidth(label, FONT_SIZE) + 2 * PILL_PADDING;
  const pillLeft = clampNumber(x - pillWidth / 2, 0, plot.right - pillWidth);
  return (
    <G>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.textPrimary} strokeDasharray="3 3" />
      <Rect
        x={pillLeft}
        y={plot.top - CURSOR_PILL_HEIGHT}
        width={pillWidth}
        height={CURSOR_PILL_HEIGHT}
        rx={CURSOR_PILL_HEIGHT / 2}
        fill={colors.surfaceInverse}
      />
      <ChartText
        x={pillLeft + pillWidth / 2}
        y={plot.top - CURSOR_PILL_HEIGHT / 2}
        textAnchor="middle"
        color="onSurfaceInverse"
        weight="bold"
        fontSize={FONT_SIZE}
      >
        {label}
      </ChartText>
    </G>
  );
}
