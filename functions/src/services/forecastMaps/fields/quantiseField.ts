import { MISSING_CELL_CODE, type Field, type Grid } from '@favonio/domain';
import { bisectCenter } from 'd3-array';

/** A provider's rounding can push a value slightly past a physical limit, such as 100 % cloud cover. */
const RANGE_TOLERANCE = 0.5;

/**
 * A value outside `valueTable` is implausible and becomes a missing cell. Returns null if no cell has a value, which
 * also rejects a variable in the wrong unit.
 */
export function quantiseField(grid: Grid, values: Float32Array, valueTable: readonly number[]): Field | null {
  const minValue = Math.min(...valueTable) - RANGE_TOLERANCE;
  const maxValue = Math.max(...valueTable) + RANGE_TOLERANCE;
  const codes = new Uint8Array(values.length);
  values.forEach((value, cellIndex) => {
    codes[cellIndex] = value >= minValue && value <= maxValue ? bisectCenter(valueTable, value) : MISSING_CELL_CODE;
  });
  return codes.some((code) => code !== MISSING_CELL_CODE) ? { grid, valueTable, codes } : null;
}
