import {
  createObstacleIndex,
  HOUR_MS,
  listObstacleCellIds,
  obstacleManifestSchema,
  obstacleSchema,
  type Bounds,
  type Obstacle,
  type ObstacleIndex,
  type ObstacleManifest,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Download } from '@/core/cache/createDownloadCache';

const cellSchema = obstacleSchema.array();

export interface ObstacleCell {
  obstacles: Obstacle[];
  index: ObstacleIndex;
}

export const obstacleManifestQuery = createApiQuery({
  path: '/obstacles',
  schema: obstacleManifestSchema,
  retention: 'permanent',
  refreshIntervalMs: 3 * HOUR_MS,
});

export function listObstacleDownloads({ hashesByCellId }: ObstacleManifest, bounds: Bounds): Download[] {
  // Two cells have the same hash when both hold nothing but the same spans.
  const contentHashes = new Set(listObstacleCellIds(bounds).flatMap((cellId) => hashesByCellId[cellId] ?? []));
  return [...contentHashes].map((contentHash) => ({ category: 'geodata', path: `/obstacles/cells/${contentHash}` }));
}

export function createObstacleCellQuery(download: Download): CachedQuery<ObstacleCell> {
  return {
    key: ['obstacleCell', download.path],
    retention: 'memory',
    refreshIntervalMs: Infinity,
    async loadValue({ downloads }) {
      const obstacles = await downloads.loadText(download, (json) => cellSchema.parse(JSON.parse(json)));
      return { value: { obstacles, index: createObstacleIndex(obstacles) } };
    },
  };
}
