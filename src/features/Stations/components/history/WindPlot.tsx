import { calculateMeanDirectionDeg, WIND_LEVEL_MINIMUM_KMH, WIND_LEVELS, type Reading } from '@favonio/domain';
import { groups, mean } from 'd3-array';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { ChartWindArrow } from '@/components/charts/ChartWindArrow';
import type { ChartScale, PlotArea } from '@/components/charts/PlotArea';
import { createAreaPath, createLinePath } from '@/components/charts/seriesPaths';
import { windScale } from '@/constants/windScale';
import { useThemeColors } from '@/hooks/useThemeColors';

import { ARROW_ROW_HEIGHT, type PanelArea } from './createHistoryPanels';
import { PanelGrid } from './PanelGrid';

const ARROW_SPACING = 21;

interface WindPlotProps {
  plot: PlotArea;
  panel: PanelArea;
  readings: Reading[];
  xScale: ChartScale;
}

/** One arrow for the vector mean of the readings above it. */
function DirectionArrows({ plot, panel, readings, xScale }: WindPlotProps) {
  const columns = groups(readings, (reading) => Math.floor((plot.right - xScale(reading.time)) / ARROW_SPACING));
  return columns.map(([columnIndex, columnReadings]) => {
    const dirDeg = calculateMeanDirectionDeg(columnReadings);
    return (
      dirDeg !== null && (
        <ChartWindArrow
          key={columnIndex}
          x={plot.right - (columnIndex + 0.5) * ARROW_SPACING}
          y={panel.bottom + ARROW_ROW_HEIGHT / 2}
          windKmh={mean(columnReadings, (reading) => reading.windKmh) ?? null}
          dirDeg={dirDeg}
        />
      )
    );
  });
}

/** Fills `areaPath` with the wind scale's colours in horizontal bands. Each band covers the top of the one before. */
function WindScaleFill({ plot, panel, areaPath }: { plot: PlotArea; panel: PanelArea; areaPath: string }) {
  const colors = useThemeColors();
  const clipPathId = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={areaPath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        {WIND_LEVELS.map((level) => (
          <Rect
            key={level}
            x={plot.left}
            y={panel.top}
            width={plot.right - plot.left}
            height={Math.max(0, panel.yScale(WIND_LEVEL_MINIMUM_KMH.mean[level]) - panel.top)}
            // The calm colour would glare in the dark theme.
            fill={level === 'calm' ? colors.chartCloud : windScale[level].fill}
          />
        ))}
      </G>
    </G>
  );
}

export function WindPlot(props: WindPlotProps) {
  const { plot, panel, readings, xScale } = props;
  const { t } = useTranslation('stations');
  const colors = useThemeColors();
  const { yScale, bottom } = panel;
  const meanPoints = readings.map((reading) => ({ timeMs: reading.time, value: reading.windKmh }));
  const gustPoints = readings.map((reading) => ({ timeMs: reading.time, value: reading.gustKmh }));
  const meanAreaPath = createAreaPath(meanPoints, xScale, yScale, bottom);
  return (
    <G>
      <PanelGrid plot={plot} panel={panel} title={t('history.panels.wind')} />
      <Path d={createAreaPath(gustPoints, xScale, yScale, bottom)} fill={colors.textSecondary} fillOpacity={0.1} />
      {meanAreaPath !== '' && <WindScaleFill plot={plot} panel={panel} areaPath={meanAreaPath} />}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={createLinePath(gustPoints, xScale, yScale)}
          stroke={colors.textSecondary}
          strokeWidth={1.3}
          strokeDasharray="3 3"
        />
        <Path d={createLinePath(meanPoints, xScale, yScale)} stroke={colors.textPrimary} strokeWidth={1.8} />
      </G>
      <DirectionArrows {...props} />
    </G>
  );
}
