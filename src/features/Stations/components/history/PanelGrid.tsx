import { G, Line } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import type { PlotArea } from '@/components/charts/PlotArea';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatNumber } from '@/utils/formatNumbers';

import { getPanelHeaderY, TICK_COUNT, type PanelArea } from './createHistoryPanels';

const TICK_LABEL_GAP = 5;
const MIN_TICK_SPACING = 14;

/** A panel's title, grid lines and axis values. */
export function PanelGrid({ plot, panel, title }: { plot: PlotArea; panel: PanelArea; title: string }) {
  const colors = useThemeColors();
  const { yScale, top, bottom } = panel;
  const ticks = yScale.ticks(TICK_COUNT);
  const isCrowded = (ticks.length - 1) * MIN_TICK_SPACING > bottom - top;
  return (
    <G>
      <ChartText x={0} y={getPanelHeaderY(panel)} weight="bold">
        {title.toUpperCase()}
      </ChartText>
      {ticks
        .filter((_tick, tickIndex) => !isCrowded || tickIndex % 2 === 0)
        .map((tick) => (
          <G key={tick}>
            <Line x1={plot.left} x2={plot.right} y1={yScale(tick)} y2={yScale(tick)} stroke={colors.divider} />
            <ChartText x={plot.left - TICK_LABEL_GAP} y={yScale(tick)} textAnchor="end">
              {formatNumber(tick)}
            </ChartText>
          </G>
        ))}
    </G>
  );
}
