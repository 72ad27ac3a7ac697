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
import type { Download, DownloadCache } from '@/core/cache/createDownloadCache';

const cellSchema = obstacleSchema.array();

export interface ObstacleCell {
  obstacles: Obstacle[];
  index: ObstacleIndex;
}

function createCellDownload(contentHash: string): Download {
  return { category: 'geodata', path: `/obstacles/cells/${contentHash}` };
}

/** Downloads the new version of each stored cell that has changed, so that the cell stays available offline. */
async function updateStoredCells(downloads: DownloadCache, previous: ObstacleManifest, current: ObstacleManifest) {
  for (const [cellId, contentHash] of Object.entries(current.hashesByCellId)) {
    const previousHash = previous.hashesByCellId[cellId] ?? contentHash;
    if (previousHash !== contentHash && (await downloads.hasFile(createCellDownload(previousHash)))) {
      await downloads.loadUri(createCellDownload(contentHash));
    }
  }
}

const manifestQuery = createApiQuery({
  path: '/obstacles',
  schema: obstacleManifestSchema,
  retention: 'permanent',
  refreshIntervalMs: 3 * HOUR_MS,
});

/** The previous manifest stays until the stored cells match the new one. */
export const obstacleManifestQuery: CachedQuery<ObstacleManifest> = {
  ...manifestQuery,
  async loadValue(services, previous) {
    const result = await manifestQuery.loadValue(services, previous);
    if (previous) {
      await updateStoredCells(services.downloads, previous.value, result.value);
    }
    return result;
  },
};

export function listObstacleDownloads({ hashesByCellId }: ObstacleManifest, bounds: Bounds): Download[] {
  // Two cells have the same hash when both hold nothing but the same spans.
  const contentHashes = new Set(listObstacleCellIds(bounds).flatMap((cellId) => hashesByCellId[cellId] ?? []));
  return [...contentHashes].map(createCellDownload);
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
