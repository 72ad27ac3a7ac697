import { gunzipSync, gzipSync } from 'node:zlib';

import { calculateCoordinateBounds, listObstacleCellIds, type Obstacle } from '@favonio/domain';

import type { Chunk } from '../../repositories/createVersionedChunkRepository';
import { calculateContentHash } from './calculateContentHash';

const LINES_PER_BATCH = 100;

interface ObstacleCells {
  spanCount: number;
  pointCount: number;
  hashesByCellId: Record<string, string>;
  /** The gzipped JSON of each cell's `Obstacle[]`, with its content hash as the id. */
  chunks: Chunk[];
}

/** One line of JSON per obstacle. Full batches are compressed, so that a million obstacles fit into memory. */
interface CellBuffer {
  pendingLines: string[];
  compressedBatches: Uint8Array[];
}

function appendLine({ pendingLines, compressedBatches }: CellBuffer, line: string): void {
  pendingLines.push(line);
  if (pendingLines.length === LINES_PER_BATCH) {
    // The result of gzipSync is a view that would retain its 16 KiB output buffer, so it is copied.
    compressedBatches.push(new Uint8Array(gzipSync(pendingLines.splice(0).join('\n'))));
  }
}

/** Sorting makes the hash independent of the order in the provider's file. */
function createCellChunk({ pendingLines, compressedBatches }: CellBuffer): Chunk {
  const batchLines = compressedBatches.flatMap((batch) => gunzipSync(batch).toString().split('\n'));
  const json = `[${[...batchLines, ...pendingLines].sort().join(',')}]`;
  return { id: calculateContentHash(json), bytes: gzipSync(json) };
}

/** Assigns each obstacle to every cell that its bounding box touches, so a cable is found anywhere along its line. */
export async function createObstacleCells(obstacles: AsyncIterable<Obstacle>): Promise<ObstacleCells> {
  const cells: ObstacleCells = { spanCount: 0, pointCount: 0, hashesByCellId: {}, chunks: [] };
  const buffersByCellId = new Map<string, CellBuffer>();

  for await (const obstacle of obstacles) {
    cells[obstacle.path.length > 1 ? 'spanCount' : 'pointCount'] += 1;
    const line = JSON.stringify(obstacle);
    for (const cellId of listObstacleCellIds(calculateCoordinateBounds(obstacle.path))) {
      const cellBuffer = buffersByCellId.get(cellId) ?? { pendingLines: [], compressedBatches: [] };
      buffersByCellId.set(cellId, cellBuffer);
      appendLine(cellBuffer, line);
    }
  }

  for (const [cellId, cellBuffer] of buffersByCellId) {
    const chunk = createCellChunk(cellBuffer);
    cells.hashesByCellId[cellId] = chunk.id;
    cells.chunks.push(chunk);
  }
  return cells;
}
