import { createGrid, FORECAST_PRODUCTS, HOUR_MS } from '@favonio/domain';
import { range } from 'd3-array';

import { createLazyLoader } from '@functions/providers/createLazyLoader';
import type { GridProvider } from '@functions/providers/GridProvider';
import { GRID_MODELS } from '@functions/providers/openMeteoGrids/gridModels';

import { createSampleTerrainProvider } from './createSampleTerrainProvider';
import { calculateSampleVariables } from './grids/calculateSampleVariables';
import { fetchModelTerrain } from './grids/fetchModelTerrain';
import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

/** The real models' schedules, on coarser grids and fewer levels so that the development stack starts quickly. */
const SAMPLE_MODELS = {
  europe: {
    grid: createGrid(FORECAST_PRODUCTS.europe.bounds, 0.5, 0.33),
    runIntervalMs: 6 * HOUR_MS,
    publicationDelayMs: 7 * HOUR_MS,
    stepMs: 3 * HOUR_MS,
    pressureLevelsHpa: [],
  },
  alps: {
    grid: createGrid(FORECAST_PRODUCTS.alps.bounds, 0.075, 0.05),
    runIntervalMs: 3 * HOUR_MS,
    publicationDelayMs: 4 * HOUR_MS,
    stepMs: HOUR_MS,
    pressureLevelsHpa: [950, 700, 500],
  },
};

export function createSampleGridProvider(context: SampleContext): GridProvider {
  const { clock, weather } = context;
  const loadTerrain = createLazyLoader(() =>
    fetchModelTerrain(createSampleTerrainProvider(context), SAMPLE_MODELS.alps.grid),
  );

  return {
    async fetchLatestRun(productId) {
      const { grid, runIntervalMs, publicationDelayMs, stepMs, pressureLevelsHpa } = SAMPLE_MODELS[productId];
      const runTime = Math.floor((clock.getNowMs() - publicationDelayMs) / runIntervalMs) * runIntervalMs;
      const validTimes = range(runTime, runTime + GRID_MODELS[productId].maxLeadTimeMs + stepMs, stepMs);
      return { productId, model: 'Sample', credit: SAMPLE_CREDIT, runTime, grid, validTimes, pressureLevelsHpa };
    },

    async fetchVariables(run, time) {
      return calculateSampleVariables(weather, run, time, run.productId === 'alps' ? await loadTerrain() : null);
    },

    fetchTerrain: loadTerrain,
  };
}
