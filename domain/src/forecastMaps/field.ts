import { isInsideBounds, type Position } from '../geometry';
import type { WindVector } from '../wind';
import { getGridColumn, getGridRow, type Grid } from './grid';

/** Marks a cell below the terrain, outside radar coverage or without a model value. */
export const MISSING_CELL_CODE = 255;

/** An interpolated point has a value when its valid neighbours carry more than this share of the weight. */
const MIN_VALID_WEIGHT = 0.5;

/** One quantity on a grid, quantised to one byte a cell. */
export interface Field {
  grid: Grid;
  /** The value of each code, ascending. It has no entry for MISSING_CELL_CODE. */
  valueTable: readonly number[];
  /** One channel after the other. Wind has an eastward and a northward channel; other quantities have one. */
  codes: Uint8Array;
}

/** Bilinear interpolation that ignores missing cells. It allocates nothing, because it runs for each image pixel. */
export function interpolateField(field: Field, column: number, row: number, channelIndex = 0): number {
  const { columnCount, rowCount } = field.grid;
  const westColumn = Math.min(Math.floor(column), columnCount - 2);
  const southRow = Math.min(Math.floor(row), rowCount - 2);
  let weightedSum = 0;
  let validWeight = 0;
  for (let cellRow = southRow; cellRow <= southRow + 1; cellRow += 1) {
    for (let cellColumn = westColumn; cellColumn <= westColumn + 1; cellColumn += 1) {
      const code = field.codes[(channelIndex * rowCount + cellRow) * columnCount + cellColumn] ?? MISSING_CELL_CODE;
      if (code !== MISSING_CELL_CODE) {
        const weight = (1 - Math.abs(column - cellColumn)) * (1 - Math.abs(row - cellRow));
        weightedSum += weight * (field.valueTable[code] ?? NaN);
        validWeight += weight;
      }
    }
  }
  return validWeight > MIN_VALID_WEIGHT ? weightedSum / validWeight : NaN;
}

/** Null outside the grid and where the field has no value. */
export function sampleField(field: Field, position: Position, channelIndex = 0): number | null {
  const { grid } = field;
  if (!isInsideBounds(position, grid.bounds)) {
    return null;
  }
  const value = interpolateField(
    field,
    getGridColumn(grid, position.lon),
    getGridRow(grid, position.lat),
    channelIndex,
  );
  return Number.isNaN(value) ? null : value;
}

export function sampleWindField(field: Field, position: Position): WindVector | null {
  const eastwardKmh = sampleField(field, position, 0);
  const northwardKmh = sampleField(field, position, 1);
  return eastwardKmh === null || northwardKmh === null ? null : { eastwardKmh, northwardKmh };
}
