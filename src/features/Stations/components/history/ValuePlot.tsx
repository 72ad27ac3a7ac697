import type { Reading } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import type { ChartScale, PlotArea } from '@/components/charts/PlotArea';
import { createAreaPath, createLinePath } from '@/components/charts/seriesPaths';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { ValuePanel } from './createHistoryPanels';
import { PanelGrid } from './PanelGrid';

interface ValuePlotProps {
  plot: PlotArea;
  panel: ValuePanel;
  readings: Reading[];
  xScale: ChartScale;
}

/** The temperature or pressure curve. */
export function ValuePlot({ plot, panel, readings, xScale }: ValuePlotProps) {
  const { t } = useTranslation('stations');
  const color = useThemeColors()[panel.color];
  const points = readings.map((reading) => ({ timeMs: reading.time, value: panel.getValue(reading) }));
  return (
    <G>
      <PanelGrid plot={plot} panel={panel} title={t(`history.panels.${panel.titleKey}`)} />
      <Path d={createAreaPath(points, xScale, panel.yScale, panel.bottom)} fill={color} fillOpacity={0.1} />
      <Path
        d={createLinePath(points, xScale, panel.yScale)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
