import { Grid } from '../grid';

const COARSEST_WIDTH = 11;
const DEFAULT_ALTITUDE_M = 800;

function averageKnownChildren(grid: Grid, parentColumn: number, parentRow: number): number {
  let sum = 0;
  let knownCount = 0;
  for (let childIndex = 0; childIndex < 4; childIndex += 1) {
    const value = grid.getValue(2 * parentColumn + (childIndex % 2), 2 * parentRow + Math.floor(childIndex / 2));
    if (!Number.isNaN(value)) {
      sum += value;
      knownCount += 1;
    }
  }
  return knownCount === 0 ? NaN : sum / knownCount;
}

function relaxUnknownCells(grid: Grid, knownCells: Grid): void {
  for (let row = 0; row < grid.height; row += 1) {
    for (let column = 0; column < grid.width; column += 1) {
      const index = row * grid.width + column;
      if (Number.isNaN(knownCells.data[index])) {
        const horizontalSum = grid.getValue(column - 1, row) + grid.getValue(column + 1, row);
        grid.data[index] = (horizontalSum + grid.getValue(column, row - 1) + grid.getValue(column, row + 1)) / 4;
      }
    }
  }
}

/** Returns a copy whose NaN cells are filled by Laplace interpolation, solved from coarse grids to fine ones. */
export function fillUnknownCells(knownCells: Grid, iterationCount = 4): Grid {
  const { width, height } = knownCells;
  let parent = new Grid(DEFAULT_ALTITUDE_M, Math.ceil(width / 2), Math.ceil(height / 2));
  if (width > COARSEST_WIDTH) {
    parent.fillCells((column, row) => averageKnownChildren(knownCells, column, row));
    parent = fillUnknownCells(parent, 2 * iterationCount);
  }

  const grid = new Grid(0, width, height).fillCells((column, row) => {
    const knownValue = knownCells.getValue(column, row);
    return Number.isNaN(knownValue) ? parent.getValue(Math.floor(column / 2), Math.floor(row / 2)) : knownValue;
  });
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    relaxUnknownCells(grid, knownCells);
  }
  return grid;
}
