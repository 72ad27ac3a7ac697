import { interpolateLinear } from '@favonio/domain';
import { blur2 } from 'd3-array';

import { createSeededRandom } from '../../procedural/createSeededRandom';
import { calculateSmoothstep } from '../../procedural/curves';
import { calculateNoise } from '../calculateNoise';
import type { Geography } from '../geography/readGeography';
import { calculateEdgeFade, Grid, type Vertex } from '../grid';
import { erodeTerrain } from './erodeTerrain';
import { fillPolygon } from './fillPolygon';
import { fillUnknownCells } from './fillUnknownCells';
import { limitGradient } from './limitGradient';

/** Cells with less coverage lie far from Switzerland and get no relief. */
export const MIN_COVERAGE = 0.01;
/** The flat terrain outside the grid. Repeating the edge's cells would draw straight ridges. */
const OUTER_ALTITUDE_M = 400;

/** Synthetic relief between real valleys and ridges. On a slope it can be several hundred metres off. */
export interface Terrain {
  /** 1 inside Switzerland and 0 outside. */
  countryMask: Grid;
  /** The country mask, blurred over about 15 km. */
  coverage: Grid;
  populationPerCell: Grid;
  getAltitudeM(x: number, y: number): number;
}

function blurGrid(source: Grid, radiusCells: number): Grid {
  const grid = new Grid();
  grid.data.set(source.data);
  blur2(grid, radiusCells);
  return grid;
}

function rasteriseAltitudes(vertices: Vertex[]): Grid {
  const grid = new Grid(NaN);
  for (const { x, y, altitudeM } of vertices) {
    grid.setValue(x, y, altitudeM);
  }
  return grid;
}

function rasterisePopulation({ towns }: Geography): Grid {
  const grid = new Grid();
  for (const { x, y, population } of towns) {
    grid.setValue(x, y, population);
  }
  return blurGrid(grid, 2);
}

function calculateDistances(knownCells: Grid): Grid {
  const grid = new Grid().fillCells((column, row) => (Number.isNaN(knownCells.getValue(column, row)) ? Infinity : 0));
  return limitGradient(grid, 1);
}

/** Raises each cell from the valley floor towards the crest, by its relative distance from both. */
function createRelief({ towns, valleys, lakes, ridges }: Geography, coverage: Grid) {
  const knownFloor = rasteriseAltitudes([...towns, ...valleys.flat()]);
  lakes.forEach(({ rings, altitudeM }) => fillPolygon(knownFloor, rings, altitudeM));
  const knownCrest = rasteriseAltitudes(ridges.flat());
  const floor = blurGrid(fillUnknownCells(knownFloor), 1);
  const crest = fillUnknownCells(knownCrest);
  const floorDistances = calculateDistances(knownFloor);
  const ridgeDistances = calculateDistances(knownCrest);

  const altitudes = new Grid().fillCells((column, row) => {
    const floorM = floor.getValue(column, row);
    if (coverage.getValue(column, row) <= MIN_COVERAGE) {
      return floorM;
    }
    const crestM = crest.getValue(column, row);
    const floorDistance = Math.max(0, floorDistances.getValue(column, row) - 1.2);
    const ridgeDistance = ridgeDistances.getValue(column, row);
    const ridgeProximity = floorDistance / (floorDistance + ridgeDistance + ridgeDistance ** 3 / 2000 + 0.01);
    const massifFraction =
      0.425 * calculateSmoothstep(0, 17, floorDistance) * (1 + calculateSmoothstep(1500, 2600, crestM));
    const riseFraction = Math.max(ridgeProximity * (1.3 - 0.3 * ridgeProximity), massifFraction);
    const spurFactor = 1 + (0.5 - Math.abs(calculateNoise(column, row, 30))) * (0.55 - 0.5 * riseFraction);
    return floorM + Math.max(150, crestM - floorM) * riseFraction * spurFactor;
  });
  return { floor, altitudes };
}

export function createTerrain(geography: Geography): Terrain {
  const countryMask = new Grid();
  fillPolygon(countryMask, geography.countryRings, 1);
  const coverage = blurGrid(countryMask, 50);
  const { floor, altitudes } = createRelief(geography, coverage);
  const getRandom = createSeededRandom(2);
  erodeTerrain(altitudes, floor, getRandom);
  erodeTerrain(altitudes, floor, getRandom);

  return {
    countryMask,
    coverage,
    populationPerCell: rasterisePopulation(geography),

    getAltitudeM(x, y) {
      const altitudeM = altitudes.interpolateSpline(x, y);
      const roughness = calculateSmoothstep(0, 550, altitudeM - floor.interpolateBilinear(x, y));
      const detailM = 95 - 160 * Math.abs(calculateNoise(x, y, 12)) - 45 * Math.abs(calculateNoise(y, x, 4.7));
      return interpolateLinear(OUTER_ALTITUDE_M, altitudeM + roughness * detailM, calculateEdgeFade(x, y));
    },
  };
}
