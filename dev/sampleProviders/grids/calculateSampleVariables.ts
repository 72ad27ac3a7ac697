import {
  convertWindToVector,
  getGridPosition,
  HOUR_MS,
  KMH_PER_METRE_PER_SECOND,
  type WindVector,
} from '@favonio/domain';

import type { GridRun, GridValues, GridVariable } from '@functions/providers/GridProvider';

import type { SampleColumn, SampleWeather } from '../../sampleWeather/SampleWeather';

/** Returns the array of a variable, which the step then contains. */
type AddVariable = (variable: GridVariable) => Float32Array;
type CellWriter = (column: SampleColumn, cellIndex: number) => void;

function createWindWriter(addVariable: AddVariable, level: '10m' | `${number}hPa`) {
  const eastward = addVariable(`wind_u_component_${level}`);
  const northward = addVariable(`wind_v_component_${level}`);
  return (wind: WindVector, cellIndex: number): void => {
    eastward[cellIndex] = wind.eastwardKmh / KMH_PER_METRE_PER_SECOND;
    northward[cellIndex] = wind.northwardKmh / KMH_PER_METRE_PER_SECOND;
  };
}

function createEuropeWriter(addVariable: AddVariable): CellWriter {
  const cloudCoversPct = addVariable('cloud_cover');
  const pressuresHpa = addVariable('pressure_msl');
  const temperaturesC = addVariable('temperature_850hPa');
  const humiditiesPct = addVariable('relative_humidity_850hPa');
  return (column, cellIndex) => {
    const air = column.getAir(column.getGeopotentialHeightM(850));
    cloudCoversPct[cellIndex] = column.cloudCoverPct.total;
    pressuresHpa[cellIndex] = column.seaLevelPressureHpa;
    temperaturesC[cellIndex] = air.temperatureC;
    humiditiesPct[cellIndex] = air.relativeHumidityPct;
  };
}

function createLevelWriter(addVariable: AddVariable, levelHpa: number): CellWriter {
  const heightsM = addVariable(`geopotential_height_${levelHpa}hPa`);
  const writeWind = createWindWriter(addVariable, `${levelHpa}hPa`);
  return (column, cellIndex) => {
    const heightM = column.getGeopotentialHeightM(levelHpa);
    heightsM[cellIndex] = heightM;
    writeWind(column.getAir(heightM), cellIndex);
  };
}

function createAlpsWriter(addVariable: AddVariable, run: GridRun, terrainM: Float32Array): CellWriter {
  const lowCloudsPct = addVariable('cloud_cover_low');
  const middleCloudsPct = addVariable('cloud_cover_mid');
  const highCloudsPct = addVariable('cloud_cover_high');
  const gusts = addVariable('wind_gusts_10m');
  const writeSurfaceWind = createWindWriter(addVariable, '10m');
  const levelWriters = run.pressureLevelsHpa.map((levelHpa) => createLevelWriter(addVariable, levelHpa));
  return (column, cellIndex) => {
    const surface = column.getSurface(terrainM[cellIndex] ?? NaN);
    lowCloudsPct[cellIndex] = column.cloudCoverPct.low;
    middleCloudsPct[cellIndex] = column.cloudCoverPct.middle;
    highCloudsPct[cellIndex] = column.cloudCoverPct.high;
    gusts[cellIndex] = surface.gustKmh / KMH_PER_METRE_PER_SECOND;
    writeSurfaceWind(convertWindToVector(surface), cellIndex);
    levelWriters.forEach((writeLevel) => writeLevel(column, cellIndex));
  };
}

/** One step of the sample weather in a model's variables. `terrainM` is null for Europe, which has no surface wind. */
export function calculateSampleVariables(
  weather: SampleWeather,
  run: GridRun,
  time: number,
  terrainM: Float32Array | null,
): GridValues {
  const { grid } = run;
  const cellCount = grid.columnCount * grid.rowCount;
  const gridValues: GridValues = new Map();

  function addVariable(variable: GridVariable): Float32Array {
    const values = new Float32Array(cellCount);
    gridValues.set(variable, values);
    return values;
  }

  const stepHours = (time - (run.validTimes.findLast((validTime) => validTime < time) ?? time)) / HOUR_MS;
  const precipitationSumsMm = addVariable('precipitation');
  const writeCell = terrainM ? createAlpsWriter(addVariable, run, terrainM) : createEuropeWriter(addVariable);
  // One column at a time, because retaining all of them doubles the run time through garbage collection.
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex += 1) {
    const position = getGridPosition(grid, cellIndex % grid.columnCount, Math.floor(cellIndex / grid.columnCount));
    const column = weather.getColumn(position, time);
    precipitationSumsMm[cellIndex] = column.precipitationMmPerHour * stepHours;
    writeCell(column, cellIndex);
  }
  return gridValues;
}
