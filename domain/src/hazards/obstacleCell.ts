import { z } from 'zod';

import { creditSchema, epochMsSchema, idSchema } from '../common';
import type { Bounds } from '../geometry';

/** A cell of 0.1° is about 8 km wide and 11 km high. */
const CELLS_PER_DEGREE = 10;

export const obstacleManifestSchema = z.object({
  /** When the provider last confirmed this content. */
  retrievedAtMs: epochMsSchema,
  spanCount: z.int().nonnegative(),
  pointCount: z.int().nonnegative(),
  credit: creditSchema,
  /**
   * The content hash of each cell that has obstacles. The cell is at the API path `/obstacles/cells/{hash}`, so a
   * stored file stays valid for as long as its cell does not change.
   */
  hashesByCellId: z.record(z.string(), idSchema),
});
export type ObstacleManifest = z.infer<typeof obstacleManifestSchema>;

function getCellIndex(angleDeg: number): number {
  return Math.floor(angleDeg * CELLS_PER_DEGREE);
}

export function listObstacleCellIds({ west, south, east, north }: Bounds): string[] {
  const cellIds: string[] = [];
  for (let rowIndex = getCellIndex(south); rowIndex <= getCellIndex(north); rowIndex += 1) {
    for (let columnIndex = getCellIndex(west); columnIndex <= getCellIndex(east); columnIndex += 1) {
      cellIds.push(`${rowIndex}_${columnIndex}`);
    }
  }
  return cellIds;
}
