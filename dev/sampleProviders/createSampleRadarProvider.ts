import {
  calculateDistanceM,
  createGrid,
  FORECAST_PRODUCTS,
  listGridPositions,
  MINUTE_MS,
  type Position,
} from '@favonio/domain';
import { range } from 'd3-array';

import { createLazyLoader } from '@functions/providers/createLazyLoader';
import type { RadarProvider } from '@functions/providers/RadarProvider';

import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

const SCAN_INTERVAL_MS = 5 * MINUTE_MS;
const PUBLICATION_DELAY_MS = 2 * MINUTE_MS;
const GRID = createGrid(FORECAST_PRODUCTS.radar.bounds, 0.05, 0.035);

const RADAR_RANGE_M = 246_000;
/** Albis, La Dôle, Monte Lema and Weissfluh. */
const RADAR_POSITIONS = [
  { lat: 47.28, lon: 8.51 },
  { lat: 46.43, lon: 6.1 },
  { lat: 46.04, lon: 8.83 },
  { lat: 46.83, lon: 9.79 },
];

function isCovered(position: Position): boolean {
  return RADAR_POSITIONS.some((radarPosition) => calculateDistanceM(radarPosition, position) <= RADAR_RANGE_M);
}

export function createSampleRadarProvider({ clock, weather }: SampleContext): RadarProvider {
  const loadCoveredPositions = createLazyLoader(async () =>
    listGridPositions(GRID).map((position) => (isCovered(position) ? position : null)),
  );

  return {
    productName: 'Sample',
    credit: SAMPLE_CREDIT,

    async listFiles(startTimeMs) {
      const firstTime = Math.ceil(startTimeMs / SCAN_INTERVAL_MS) * SCAN_INTERVAL_MS;
      const times = range(firstTime, clock.getNowMs() - PUBLICATION_DELAY_MS, SCAN_INTERVAL_MS);
      return times.map((time) => ({ name: `sample-${time}`, time }));
    },

    async fetchScan({ time }) {
      const rates = (await loadCoveredPositions()).map((position) =>
        position ? weather.getColumn(position, time).precipitationMmPerHour : NaN,
      );
      return { grid: GRID, ratesMmPerHour: new Float32Array(rates) };
    },
  };
}
