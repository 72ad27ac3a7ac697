import type { PressureReduction, Reading } from '@favonio/domain';
import { extent, max } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const ARROW_ROW_HEIGHT = 30;
export const TICK_COUNT = 3;

const PANEL_HEADER_HEIGHT = 32;
const HEADER_TEXT_OFFSET = 18;
const WIND_PLOT_HEIGHT = 112;
const VALUE_PLOT_HEIGHT = 60;
const PANEL_GAP = 8;
/** These minimum ranges keep a calm day from looking dramatic. */
const MIN_WIND_RANGE_KMH = 20;
const MIN_VALUE_RANGE = 4;

export interface PanelArea {
  top: number;
  bottom: number;
  yScale: ScaleLinear<number, number>;
}

interface ValueSeries {
  titleKey: 'temperature' | PressureReduction;
  unit: string;
  color: 'chartTemperature' | 'chartPressure';
  getValue: (reading: Reading) => number | null;
}

export type ValuePanel = PanelArea & ValueSeries;

export interface HistoryPanels {
  windPanel: PanelArea;
  /** Only those for which the station has values. */
  valuePanels: ValuePanel[];
  top: number;
  bottom: number;
}

function listValueSeries(readings: Reading[]): ValueSeries[] {
  const series: ValueSeries[] = [];
  if (readings.some((reading) => reading.tempC !== null)) {
    series.push({
      titleKey: 'temperature',
      unit: '°C',
      color: 'chartTemperature',
      getValue: (reading) => reading.tempC,
    });
  }
  const reduction = readings.findLast((reading) => reading.pressureHpa !== null)?.pressureReduction;
  if (reduction) {
    // A change of reduction would look like a pressure jump.
    const getValue = (reading: Reading) => (reading.pressureReduction === reduction ? reading.pressureHpa : null);
    series.push({ titleKey: reduction, unit: 'hPa', color: 'chartPressure', getValue });
  }
  return series;
}

function createWindPanel(readings: Reading[], top: number): PanelArea {
  const maxKmh = max(readings, ({ windKmh, gustKmh }) => Math.max(windKmh ?? 0, gustKmh ?? 0)) ?? 0;
  const bottom = top + WIND_PLOT_HEIGHT;
  return {
    top,
    bottom,
    yScale: scaleLinear([0, Math.max(maxKmh, MIN_WIND_RANGE_KMH)], [bottom, top]).nice(TICK_COUNT),
  };
}

function createValuePanel(readings: Reading[], series: ValueSeries, top: number): ValuePanel {
  const [minValue = 0, maxValue = 0] = extent(readings, series.getValue);
  const padding = Math.max(0, MIN_VALUE_RANGE - (maxValue - minValue)) / 2;
  const bottom = top + VALUE_PLOT_HEIGHT;
  const yScale = scaleLinear([minValue - padding, maxValue + padding], [bottom, top]).nice(TICK_COUNT);
  return { ...series, top, bottom, yScale };
}

/** The vertical centre of a panel's title and readout. */
export function getPanelHeaderY(panel: PanelArea): number {
  return panel.top - HEADER_TEXT_OFFSET;
}

/** The vertical layout of the history chart below the coordinate `top`. */
export function createHistoryPanels(readings: Reading[], top: number): HistoryPanels {
  const windPanel = createWindPanel(readings, top + PANEL_HEADER_HEIGHT);
  const windBottom = windPanel.bottom + ARROW_ROW_HEIGHT;
  const valuePanelHeight = PANEL_HEADER_HEIGHT + VALUE_PLOT_HEIGHT + PANEL_GAP;
  const valuePanels = listValueSeries(readings).map((series, seriesIndex) =>
    createValuePanel(readings, series, windBottom + PANEL_HEADER_HEIGHT + seriesIndex * valuePanelHeight),
  );
  return { windPanel, valuePanels, top, bottom: valuePanels.at(-1)?.bottom ?? windBottom };
}
