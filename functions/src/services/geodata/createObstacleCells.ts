import { gzipSync } from 'node:zlib';

import { calculateCoordinateBounds, listObstacleCellIds, type Obstacle } from '@favonio/domain';

import type { Chunk } from '../../repositories/createVersionedChunkRepository';
import { calculateContentHash } from './calculateContentHash';

interface ObstacleCells {
  spanCount: number;
  pointCount: number;
  hashesByCellId: Record<string, string>;
  /** The gzipped JSON of each cell's `Obstacle[]`, with its content hash as the id. */
  chunks: Chunk[];
}

/** Sorting makes the hash independent of the order in the provider's file. */
function createCellChunk(serialisedObstacles: string[]): Chunk {
  const json = `[${serialisedObstacles.sort().join(',')}]`;
  return { id: calculateContentHash(json), bytes: gzipSync(json) };
}

/** Assigns each obstacle to every cell that its bounding box touches, so a cable is found anywhere along its line. */
export async function createObstacleCells(obstacles: AsyncIterable<Obstacle>): Promise<ObstacleCells> {
  const cells: ObstacleCells = { spanCount: 0, pointCount: 0, hashesByCellId: {}, chunks: [] };
  const serialisedByCellId = new Map<string, string[]>();

  for await (const obstacle of obstacles) {
    cells[obstacle.path.length > 1 ? 'spanCount' : 'pointCount'] += 1;
    // The parser's strings are slices that keep the whole document in memory. The JSON is a compact copy.
    const serialised = JSON.stringify(obstacle);
    for (const cellId of listObstacleCellIds(calculateCoordinateBounds(obstacle.path))) {
      const serialisedObstacles = serialisedByCellId.get(cellId) ?? [];
      serialisedObstacles.push(serialised);
      serialisedByCellId.set(cellId, serialisedObstacles);
    }
  }

  for (const [cellId, serialisedObstacles] of serialisedByCellId) {
    const chunk = createCellChunk(serialisedObstacles);
    cells.hashesByCellId[cellId] = chunk.id;
    cells.chunks.push(chunk);
    serialisedByCellId.delete(cellId);
  }
  return cells;
}
