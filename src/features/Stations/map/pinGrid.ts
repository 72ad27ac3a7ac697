import type { MercatorPoint } from '@favonio/domain';

/** MapLibre's world is this wide at zoom 0. */
const WORLD_SIZE_DP = 512;
const CELL_SIZE_DP = 34;
/** Exceeds the number of cells across the world at zoom 14. */
const ROW_STRIDE = 2 ** 18;

/** Added to a cell's index, these give the cell and the eight around it. */
export const NEIGHBOUR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((rowOffset) => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

export function getWorldSizeDp(zoom: number): number {
  return WORLD_SIZE_DP * 2 ** zoom;
}

export function getCellIndex({ x, y }: MercatorPoint, zoom: number): number {
  const cellCount = getWorldSizeDp(zoom) / CELL_SIZE_DP;
  return Math.floor(y * cellCount) * ROW_STRIDE + Math.floor(x * cellCount);
}
