import { createGrid, HOUR_MS, type Credit, type Grid, type ModelProductId } from '@favonio/domain';

const OPEN_METEO_URL = 'https://open-meteo.com';

interface GridModel {
  name: string;
  credit: Credit;
  /** The model's directory in the bucket. */
  directory: string;
  /** The grid of every array in the model's files. */
  grid: Grid;
  /** Later steps are not ingested. */
  maxLeadTimeMs: number;
  pressureLevelsHpa: number[];
}

export const GRID_MODELS: Record<ModelProductId, GridModel> = {
  europe: {
    name: 'ECMWF',
    credit: { text: '© Open-Meteo, ECMWF', url: OPEN_METEO_URL },
    directory: 'ecmwf_ifs025',
    grid: createGrid({ west: -180, south: -90, east: 179.75, north: 90 }, 0.25),
    maxLeadTimeMs: 144 * HOUR_MS,
    pressureLevelsHpa: [],
  },
  alps: {
    name: 'AROME',
    credit: { text: '© Open-Meteo, Météo-France', url: OPEN_METEO_URL },
    directory: 'meteofrance_arome_france0025',
    grid: createGrid({ west: -12, south: 37.5, east: 16, north: 55.4 }, 0.025),
    maxLeadTimeMs: 51 * HOUR_MS,
    pressureLevelsHpa: [950, 925, 900, 850, 800, 750, 700, 650, 600, 550, 500],
  },
};
