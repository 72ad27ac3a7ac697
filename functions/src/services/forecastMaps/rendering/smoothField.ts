import type { Field, Grid } from '@favonio/domain';
import { blur2 } from 'd3-array';

export function convertDegreesToCells({ bounds, columnCount }: Grid, distanceDeg: number): number {
  return (distanceDeg * (columnCount - 1)) / (bounds.east - bounds.west);
}

/** The field's values after an approximately Gaussian blur. Missing cells stay NaN and do not affect the others. */
export function smoothField({ grid, valueTable, codes }: Field, radiusDeg: number): number[] {
  const values = Array.from(codes, (code) => valueTable[code] ?? NaN);
  const weights = values.map((value): number => (Number.isNaN(value) ? 0 : 1));
  const weightedValues = values.map((value) => (Number.isNaN(value) ? 0 : value));
  for (const data of [weights, weightedValues]) {
    blur2({ data, width: grid.columnCount, height: grid.rowCount }, convertDegreesToCells(grid, radiusDeg));
  }
  return values.map((value, cellIndex) =>
    Number.isNaN(value) ? NaN : (weightedValues[cellIndex] ?? NaN) / (weights[cellIndex] ?? NaN),
  );
}
