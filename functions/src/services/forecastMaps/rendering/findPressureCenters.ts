import { getGridPosition, type Field, type Grid, type Isolines } from '@favonio/domain';
import { cross, mean, range } from 'd3-array';

import { convertDegreesToCells, smoothField } from './smoothField';

const SMOOTHING_RADIUS_DEG = 1.25;
/** A centre is the extreme value within this distance. */
const SEARCH_RADIUS_DEG = 5;
/** The least difference from the mean of the search area. It hides ripples in a flat pressure field. */
const MIN_PROMINENCE_HPA = 0.5;

/** `sign` turns the search for a low into one for a maximum. */
const CENTER_TYPES = [
  { type: 'high', sign: 1 },
  { type: 'low', sign: -1 },
] as const;

function listNearbyCellIndexes(grid: Grid, column: number, row: number, radiusCells: number): number[] {
  const rows = range(Math.max(0, row - radiusCells), Math.min(grid.rowCount, row + radiusCells + 1));
  const columns = range(Math.max(0, column - radiusCells), Math.min(grid.columnCount, column + radiusCells + 1));
  return cross(rows, columns, (nearbyRow, nearbyColumn) => nearbyRow * grid.columnCount + nearbyColumn);
}

function isProminentMaximum(grid: Grid, values: number[], column: number, row: number): boolean {
  const cellIndex = row * grid.columnCount + column;
  const value = values[cellIndex] ?? NaN;
  // Of two equal cells, the first one counts as the higher.
  const isNotHigher = (otherIndex: number) =>
    (values[otherIndex] ?? NaN) < value || (values[otherIndex] === value && otherIndex >= cellIndex);
  if (![cellIndex - 1, cellIndex + 1, cellIndex - grid.columnCount, cellIndex + grid.columnCount].every(isNotHigher)) {
    return false;
  }
  const radiusCells = Math.round(convertDegreesToCells(grid, SEARCH_RADIUS_DEG));
  const nearbyIndexes = listNearbyCellIndexes(grid, column, row, radiusCells);
  const nearbyMean = mean(nearbyIndexes, (nearbyIndex) => values[nearbyIndex]) ?? value;
  return nearbyIndexes.every(isNotHigher) && value - nearbyMean >= MIN_PROMINENCE_HPA;
}

/** The highs and lows of a sea-level pressure field, except on its edge. */
export function findPressureCenters(field: Field): Isolines['pressureCenters'] {
  const { grid } = field;
  const pressuresHpa = smoothField(field, SMOOTHING_RADIUS_DEG);
  const innerCells = cross(range(1, grid.columnCount - 1), range(1, grid.rowCount - 1), (column, row) => ({
    column,
    row,
  }));
  return CENTER_TYPES.flatMap(({ type, sign }) => {
    const signedValues = pressuresHpa.map((pressureHpa) => sign * pressureHpa);
    return innerCells
      .filter(({ column, row }) => isProminentMaximum(grid, signedValues, column, row))
      .map(({ column, row }) => ({ ...getGridPosition(grid, column, row), type }));
  });
}
