import { clampNumber, type PressureThresholds } from '@favonio/domain';
import { G, Line, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { formatSignedNumber } from '@/utils/formatNumbers';

import { ChartText } from './ChartText';
import type { ChartScale, PlotArea } from './PlotArea';

const TICK_LABEL_GAP = 6;
const MIN_TICK_SPACING = 11;
const HALF_LABEL_INSET = 10;
const ARROW_PATHS = { up: 'M0 4.5V-4.5M-3.5 -1L0 -4.5L3.5 -1', down: 'M0 -4.5V4.5M-3.5 1L0 4.5L3.5 1' };

interface ThresholdBandsProps {
  plot: PlotArea;
  /** Maps hPa to a coordinate. Either sign may be up. */
  yScale: ChartScale;
  thresholdsHpa: PressureThresholds;
  /** What each half of the axis means, such as "South Föhn". */
  upperLabel: string;
  lowerLabel: string;
  /** Defaults to the plot's left edge. */
  halfLabelX?: number;
}

function HalfLabel({ x, y, arrow, label }: { x: number; y: number; arrow: 'up' | 'down'; label: string }) {
  const colors = useThemeColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d={ARROW_PATHS[arrow]} fill="none" stroke={colors.textPrimary} strokeWidth={1.5} strokeLinecap="round" />
      <ChartText x={8} y={0} color="textPrimary" weight="bold">
        {label}
      </ChartText>
    </G>
  );
}

/** Zero and the thresholds, without those that are outside the plot or would overlap. */
function selectTicksHpa({ plot, yScale, thresholdsHpa: { possible, likely } }: ThresholdBandsProps): number[] {
  const ticksHpa: number[] = [];
  for (const candidateHpa of [0, likely, -likely, possible, -possible]) {
    const y = yScale(candidateHpa);
    const hasOverlap = ticksHpa.some((tickHpa) => Math.abs(yScale(tickHpa) - y) < MIN_TICK_SPACING);
    if (y >= plot.top && y <= plot.bottom && !hasOverlap) {
      ticksHpa.push(candidateHpa);
    }
  }
  return ticksHpa;
}

/** The background of a pressure-difference chart: amber and red bands, zero line, axis values and both halves' names. */
export function ThresholdBands(props: ThresholdBandsProps) {
  const { plot, yScale, thresholdsHpa, upperLabel, lowerLabel, halfLabelX = plot.left + HALF_LABEL_INSET } = props;
  const colors = useThemeColors();
  const getY = (valueHpa: number) => clampNumber(yScale(valueHpa), plot.top, plot.bottom);
  // Each band covers the middle of the one before it.
  const bands = [
    { fill: colors.errorBand, startY: plot.top, endY: plot.bottom },
    { fill: colors.warningBand, startY: getY(thresholdsHpa.likely), endY: getY(-thresholdsHpa.likely) },
    { fill: colors.surface, startY: getY(thresholdsHpa.possible), endY: getY(-thresholdsHpa.possible) },
  ];

  return (
    <G>
      {bands.map(({ fill, startY, endY }) => (
        <Rect
          key={fill}
          x={plot.left}
          y={Math.min(startY, endY)}
          width={plot.right - plot.left}
          height={Math.abs(endY - startY)}
          fill={fill}
        />
      ))}
      <Line x1={plot.left} x2={plot.right} y1={yScale(0)} y2={yScale(0)} stroke={colors.textSecondary} />
      {selectTicksHpa(props).map((tickHpa) => (
        <ChartText key={tickHpa} x={plot.left - TICK_LABEL_GAP} y={yScale(tickHpa)} textAnchor="end">
          {formatSignedNumber(tickHpa)}
        </ChartText>
      ))}
      <HalfLabel x={halfLabelX} y={plot.top + HALF_LABEL_INSET} arrow="up" label={upperLabel} />
      <HalfLabel x={halfLabelX} y={plot.bottom - HALF_LABEL_INSET} arrow="down" label={lowerLabel} />
    </G>
  );
}
