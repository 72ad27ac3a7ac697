import { MISSING_CELL_CODE, type Field, type Grid } from '@favonio/domain';
import { bisectCenter, range } from 'd3-array';

/** A provider's rounding can push a value slightly past a physical limit, such as 100 % cloud cover. */
const RANGE_TOLERANCE = 0.5;

function hasEmptyChannel({ columnCount, rowCount }: Grid, codes: Uint8Array): boolean {
  const cellCount = columnCount * rowCount;
  return range(0, codes.length, cellCount).some((startIndex) =>
    codes.subarray(startIndex, startIndex + cellCount).every((code) => code === MISSING_CELL_CODE),
  );
}

/**
 * A value outside `valueTable` is implausible and becomes a missing cell. Returns null if a channel has no value at
 * all, which also rejects a variable in the wrong unit.
 */
export function quantiseField(grid: Grid, values: Float32Array, valueTable: readonly number[]): Field | null {
  const minValue = Math.min(...valueTable) - RANGE_TOLERANCE;
  const maxValue = Math.max(...valueTable) + RANGE_TOLERANCE;
  const codes = new Uint8Array(values.length);
  values.forEach((value, cellIndex) => {
    codes[cellIndex] = value >= minValue && value <= maxValue ? bisectCenter(valueTable, value) : MISSING_CELL_CODE;
  });
  return hasEmptyChannel(grid, codes) ? null : { grid, valueTable, codes };
}
