import {
  DAY_MS,
  getTerrainTileId,
  listTerrainTiles,
  parseTerrainTile,
  terrainManifestSchema,
  type Bounds,
  type TerrainManifest,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Download } from '@/core/cache/createDownloadCache';

export const terrainManifestQuery = createApiQuery({
  path: '/terrain',
  schema: terrainManifestSchema,
  retention: 'permanent',
  refreshIntervalMs: DAY_MS,
});

export function listTerrainDownloads({ version }: TerrainManifest, bounds: Bounds): Download[] {
  return listTerrainTiles(bounds).map((tile) => ({
    category: 'geodata',
    path: `/terrain/${version}/${getTerrainTileId(tile)}`,
  }));
}

export function createTerrainTileQuery(download: Download): CachedQuery<DataView> {
  return {
    key: ['terrainTile', download.path],
    retention: 'memory',
    refreshIntervalMs: Infinity,
    loadValue: async ({ downloads }) => ({ value: await downloads.loadBytes(download, parseTerrainTile) }),
  };
}
