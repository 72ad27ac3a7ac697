import type { Reading } from '@favonio/domain';
import { G } from 'react-native-svg';

import { ChartCursor } from '@/components/charts/ChartCursor';
import { ChartMarker } from '@/components/charts/ChartMarker';
import { ChartText, estimateTextWidth } from '@/components/charts/ChartText';
import type { PlotArea } from '@/components/charts/PlotArea';
import type { ColorToken } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatMeanAndGust, formatNumber } from '@/utils/formatNumbers';

import { getPanelHeaderY, type HistoryPanels, type PanelArea } from './createHistoryPanels';

const READOUT_FONT_SIZE = 14;
const READOUT_GAP = 8;

interface CursorPosition {
  plot: PlotArea;
  x: number;
}

interface PanelReadoutProps extends CursorPosition {
  panel: PanelArea;
  text: string;
  value: number | null;
  color: ColorToken;
}

/** A marker on the curve, and the value at the right edge, or left of the cursor if the line would cross it. */
function PanelReadout({ plot, x, panel, text, value, color }: PanelReadoutProps) {
  const colors = useThemeColors();
  const hasRoomAtEdge = plot.right - x > estimateTextWidth(text, READOUT_FONT_SIZE) + READOUT_GAP;
  return (
    <G>
      {value !== null && <ChartMarker x={x} y={panel.yScale(value)} stroke={colors[color]} />}
      <ChartText
        x={hasRoomAtEdge ? plot.right : x - READOUT_GAP}
        y={getPanelHeaderY(panel)}
        textAnchor="end"
        color={color}
        weight="bold"
        fontSize={READOUT_FONT_SIZE}
      >
        {text}
      </ChartText>
    </G>
  );
}

export function HistoryCursor({
  panels,
  reading,
  ...cursor
}: CursorPosition & { panels: HistoryPanels; reading: Reading }) {
  const colors = useThemeColors();
  const { formatTime, formatDirection } = useFormatters();
  const { windPanel, valuePanels } = panels;
  const directionPrefix = reading.dirDeg === null ? '' : `${formatDirection(reading.dirDeg)} `;
  return (
    <G>
      <ChartCursor {...cursor} label={formatTime(reading.time)} />
      {reading.gustKmh !== null && (
        <ChartMarker x={cursor.x} y={windPanel.yScale(reading.gustKmh)} stroke={colors.textSecondary} />
      )}
      <PanelReadout
        {...cursor}
        panel={windPanel}
        text={`${directionPrefix}${formatMeanAndGust(reading)} km/h`}
        value={reading.windKmh}
        color="textPrimary"
      />
      {valuePanels.map((panel) => (
        <PanelReadout
          key={panel.titleKey}
          {...cursor}
          panel={panel}
          text={`${formatNumber(panel.getValue(reading), 1)} ${panel.unit}`}
          value={panel.getValue(reading)}
          color={panel.color}
        />
      ))}
    </G>
  );
}
