import { getGridColumn, getGridRow, type Bounds, type Grid } from '@favonio/domain';
import type { OmFileReader } from '@openmeteo/file-reader';

import { loadOmLibrary } from './readOmFile';

/** The cells of `modelGrid` within `bounds`, whose edges must lie on cell centres. Ranges exclude their end. */
function getWindowRanges(modelGrid: Grid, { west, south, east, north }: Bounds) {
  const createRange = (first: number, last: number) => ({ start: Math.round(first), end: Math.round(last) + 1 });
  return {
    rows: createRange(getGridRow(modelGrid, south), getGridRow(modelGrid, north)),
    columns: createRange(getGridColumn(modelGrid, west), getGridColumn(modelGrid, east)),
  };
}

export function getWindowGrid(modelGrid: Grid, bounds: Bounds): Grid {
  const { rows, columns } = getWindowRanges(modelGrid, bounds);
  return { bounds, columnCount: columns.end - columns.start, rowCount: rows.end - rows.start };
}

/** Returns null unless the array has the dimensions of `modelGrid`: its cells would be drawn at wrong positions. */
export async function readWindow(array: OmFileReader, modelGrid: Grid, bounds: Bounds): Promise<Float32Array | null> {
  if (array.getDimensions().join() !== [modelGrid.rowCount, modelGrid.columnCount].join()) {
    return null;
  }
  const { OmDataType } = await loadOmLibrary();
  const { rows, columns } = getWindowRanges(modelGrid, bounds);
  return array.read({ type: OmDataType.FloatArray, ranges: [rows, columns] });
}
