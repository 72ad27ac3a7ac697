import { findReadingNearTime, type Reading } from '@favonio/domain';
import { scaleLinear } from 'd3-scale';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCanvas } from '@/components/charts/ChartCanvas';
import { CURSOR_PILL_HEIGHT } from '@/components/charts/ChartCursor';
import type { PlotArea } from '@/components/charts/PlotArea';
import { TIME_AXIS_HEIGHT, TimeAxis } from '@/components/charts/TimeAxis';

import { createHistoryPanels, type HistoryPanels } from './createHistoryPanels';
import { formatHistorySummary } from './formatHistorySummary';
import { HistoryCursor } from './HistoryCursor';
import { ValuePlot } from './ValuePlot';
import { WindLegend } from './WindLegend';
import { WindPlot } from './WindPlot';

const AXIS_WIDTH = 32;
/** Room for a marker on the newest reading. */
const RIGHT_MARGIN = 5;
const TIME_TICK_COUNT = 4;

interface HistoryChartProps {
  readings: Reading[];
  startMs: number;
  endMs: number;
}

function createPlotArea({ top, bottom }: HistoryPanels, width: number): PlotArea {
  return { left: AXIS_WIDTH, right: width - RIGHT_MARGIN, top, bottom };
}

/** Memoised, so that dragging the cursor does not rebuild the paths. */
const HistoryPlots = memo(function HistoryPlots(props: HistoryChartProps & { panels: HistoryPanels; width: number }) {
  const { readings, startMs, endMs, panels, width } = props;
  const plot = createPlotArea(panels, width);
  const xScale = scaleLinear([startMs, endMs], [plot.left, plot.right]);
  return (
    <>
      <WindPlot plot={plot} panel={panels.windPanel} readings={readings} xScale={xScale} />
      {panels.valuePanels.map((panel) => (
        <ValuePlot key={panel.titleKey} plot={plot} panel={panel} readings={readings} xScale={xScale} />
      ))}
      <TimeAxis plot={plot} startMs={startMs} endMs={endMs} stepMs={(endMs - startMs) / TIME_TICK_COUNT} />
    </>
  );
});

/** Wind, direction, temperature and pressure on one time axis. The cursor follows the newest reading until touched. */
export function HistoryChart(props: HistoryChartProps) {
  const { readings, startMs, endMs } = props;
  const { t } = useTranslation('stations');
  const [touchedTimeMs, setTouchedTimeMs] = useState<number | null>(null);
  const panels = useMemo(() => createHistoryPanels(readings, CURSOR_PILL_HEIGHT), [readings]);
  const selectedReading = findReadingNearTime(readings, touchedTimeMs ?? endMs);

  function createXScale(width: number) {
    const { left, right } = createPlotArea(panels, width);
    return scaleLinear([startMs, endMs], [left, right]);
  }

  return (
    <>
      <ChartCanvas
        testID="station-history"
        height={panels.bottom + TIME_AXIS_HEIGHT}
        summary={formatHistorySummary(t, readings, panels.valuePanels)}
        onTouch={({ x, width }) => setTouchedTimeMs(createXScale(width).invert(x))}
      >
        {(width) => (
          <>
            <HistoryPlots {...props} panels={panels} width={width} />
            {selectedReading && (
              <HistoryCursor
                plot={createPlotArea(panels, width)}
                panels={panels}
                reading={selectedReading}
                x={createXScale(width)(selectedReading.time)}
              />
            )}
          </>
        )}
      </ChartCanvas>
      <WindLegend />
    </>
  );
}
