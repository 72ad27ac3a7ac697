import { cross } from 'd3-array';

import { Grid } from '../grid';
import { limitGradient } from './limitGradient';

const NO_OUTFLOW = -1;
const NEIGHBOURS = cross([-1, 0, 1], [-1, 0, 1], (x, y) => ({ x, y, distance: Math.hypot(x, y) })).filter(
  ({ distance }) => distance > 0,
);

/** The index of the cell into which each cell drains. Random weights keep the gullies from running straight. */
function findOutflowIndexes(altitudes: Grid, getRandom: () => number): Int32Array {
  return new Int32Array(altitudes.data.length).map((_, index) => {
    const column = index % altitudes.width;
    const row = Math.floor(index / altitudes.width);
    const altitudeM = altitudes.getValue(column, row);
    let outflowIndex = NO_OUTFLOW;
    let maxSlope = 0;
    for (const { x, y, distance } of NEIGHBOURS) {
      const slope = (altitudeM - altitudes.getValue(column + x, row + y)) / distance;
      const weightedSlope = slope > maxSlope ? slope * getRandom() : 0;
      if (weightedSlope > maxSlope) {
        maxSlope = weightedSlope;
        outflowIndex = altitudes.getIndex(column + x, row + y);
      }
    }
    return outflowIndex;
  });
}

/** The number of cells that drain through each cell, accumulated in topological order. */
function countUpstreamCells(outflowIndexes: Int32Array): Grid {
  const counts = new Grid(1);
  const pendingInflowCounts = new Int8Array(outflowIndexes.length);
  outflowIndexes.forEach((outflowIndex) => {
    if (outflowIndex !== NO_OUTFLOW) {
      pendingInflowCounts[outflowIndex] = (pendingInflowCounts[outflowIndex] ?? 0) + 1;
    }
  });

  const readyIndexes: number[] = [];
  pendingInflowCounts.forEach((inflowCount, index) => {
    if (inflowCount === 0) {
      readyIndexes.push(index);
    }
  });
  for (const index of readyIndexes) {
    const outflowIndex = outflowIndexes[index] ?? NO_OUTFLOW;
    if (outflowIndex === NO_OUTFLOW) {
      continue;
    }
    counts.data[outflowIndex] = (counts.data[outflowIndex] ?? 0) + (counts.data[index] ?? 0);
    pendingInflowCounts[outflowIndex] = (pendingInflowCounts[outflowIndex] ?? 0) - 1;
    if (pendingInflowCounts[outflowIndex] === 0) {
      readyIndexes.push(outflowIndex);
    }
  }
  return counts;
}

/** Cuts gullies into `altitudes` in place, by lowering cells towards `floor` where much water collects. */
export function erodeTerrain(altitudes: Grid, floor: Grid, getRandom: () => number): void {
  const upstreamCounts = countUpstreamCells(findOutflowIndexes(altitudes, getRandom));
  const remainingFractions = new Grid().fillCells(
    (column, row) => 1 - Math.min(0.3, 0.036 * Math.sqrt(Math.max(0, upstreamCounts.getValue(column, row) - 6))),
  );
  limitGradient(remainingFractions, 0.06);

  altitudes.fillCells((column, row) => {
    const floorM = floor.getValue(column, row);
    return floorM + (altitudes.getValue(column, row) - floorM) * remainingFractions.getValue(column, row);
  });
}
