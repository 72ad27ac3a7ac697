import { createGrid, FORECAST_PRODUCTS, HOUR_MS, listGridPositions, type ModelProductId } from '@favonio/domain';

import type { GridProvider, GridRun, GridValues, GridVariable } from '@functions/providers/GridProvider';

const STEP_HOURS = { europe: 3, alps: 1 };

/** Uniform weather on a coarse grid, for four steps. The terrain is at 1000 m, and at 2400 m south of 46° N. */
export class FakeGridProvider implements GridProvider {
  runTime = Date.parse('2027-04-16T03:00Z');
  readonly requestedTimes: number[] = [];
  /** Called before each step is returned. It may throw or change `values`. */
  onStepRequest = (_stepIndex: number): void => {};
  readonly values = new Map<GridVariable, number>([
    ['precipitation', 6],
    ['cloud_cover', 80],
    ['pressure_msl', 1013],
    ['temperature_850hPa', 10],
    ['relative_humidity_850hPa', 80],
    ['cloud_cover_low', 10],
    ['cloud_cover_mid', 20],
    ['cloud_cover_high', 30],
    ['wind_gusts_10m', 5],
    ['wind_u_component_10m', 0],
    ['wind_v_component_10m', 2.5],
    ['geopotential_height_950hPa', 500],
    ['wind_u_component_950hPa', 0],
    ['wind_v_component_950hPa', 0],
    ['geopotential_height_700hPa', 3000],
    ['wind_u_component_700hPa', 12.5],
    ['wind_v_component_700hPa', 0],
    ['geopotential_height_500hPa', 5500],
    ['wind_u_component_500hPa', 25],
    ['wind_v_component_500hPa', 0],
  ]);

  async fetchLatestRun(productId: ModelProductId): Promise<GridRun> {
    return {
      productId,
      model: 'TEST',
      credit: { text: 'Test data', url: null },
      runTime: this.runTime,
      grid: createGrid(FORECAST_PRODUCTS[productId].bounds, 2.5, 0.5),
      validTimes: [0, 1, 2, 3].map((stepIndex) => this.runTime + stepIndex * STEP_HOURS[productId] * HOUR_MS),
      pressureLevelsHpa: [950, 700, 500],
    };
  }

  async fetchVariables(run: GridRun, time: number, variables: GridVariable[]): Promise<GridValues> {
    this.requestedTimes.push(time);
    this.onStepRequest(run.validTimes.indexOf(time));
    const cellCount = run.grid.columnCount * run.grid.rowCount;
    const entries = [...this.values].filter(([variable]) => variables.includes(variable));
    return new Map(entries.map(([variable, value]) => [variable, new Float32Array(cellCount).fill(value)]));
  }

  async fetchTerrain(run: GridRun): Promise<Float32Array | null> {
    return Float32Array.from(listGridPositions(run.grid), ({ lat }) => (lat < 46 ? 2400 : 1000));
  }
}
