import type { ForecastRun, Grid, ModelProductId } from '@favonio/domain';

/**
 * Open-Meteo's names and units: °C, %, hPa, m and m/s. `precipitation` is the sum in mm since the previous step, and
 * `wind_gusts_10m` the maximum since then.
 */
export type GridVariable =
  | 'precipitation'
  | 'pressure_msl'
  | 'temperature_850hPa'
  | 'relative_humidity_850hPa'
  | 'cloud_cover'
  | `cloud_cover_${'low' | 'mid' | 'high'}`
  | 'wind_gusts_10m'
  | `wind_${'u' | 'v'}_component_${'10m' | `${number}hPa`}`
  | `geopotential_height_${number}hPa`;

/** One value for each cell of the run's grid. A cell without a value is NaN. */
export type GridValues = Map<GridVariable, Float32Array>;

export interface GridRun extends ForecastRun {
  productId: ModelProductId;
  /** Covers the product's bounds, at a resolution of the provider's choice. */
  grid: Grid;
  /** Ascending. */
  validTimes: number[];
  /** The levels that have wind and geopotential height, from the ground up. */
  pressureLevelsHpa: number[];
}

export interface GridProvider {
  fetchLatestRun(productId: ModelProductId): Promise<GridRun>;
  /** Omits a variable that the step lacks or that has the wrong dimensions. Rejects when a request fails. */
  fetchVariables(run: GridRun, time: number, variables: GridVariable[]): Promise<GridValues>;
  /** The model's terrain in metres above sea level, or null if the provider has none. */
  fetchTerrain(run: GridRun): Promise<Float32Array | null>;
}
