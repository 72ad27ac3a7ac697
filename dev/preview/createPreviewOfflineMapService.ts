import { getTileUrlTemplate, listTilesInBounds } from '@favonio/domain';
import { range, sum } from 'd3-array';

import { OFFLINE_MAP_ZOOM, type OfflineMapService } from '@/core/services/OfflineMapService';
import { ConnectionError } from '@/core/services/requestErrors';

async function fetchTileSize(url: string, signal: AbortSignal): Promise<number> {
  const response = await fetch(url, { signal, priority: 'low' }).catch((cause: unknown) => {
    throw new ConnectionError(`GET ${url} failed`, { cause });
  });
  return (await response.blob()).size;
}

/** A browser has no offline packs. This loads an area's tiles into the HTTP cache, which a page cannot clear. */
export function createPreviewOfflineMapService(functionsUrl: string): OfflineMapService {
  const urlTemplate = getTileUrlTemplate(functionsUrl, 'nationalMap');
  return {
    async saveArea(area, { signal, onProgress }) {
      const tiles = range(OFFLINE_MAP_ZOOM.min, OFFLINE_MAP_ZOOM.max + 1).flatMap((mapZoom) =>
        listTilesInBounds(area, mapZoom + 1),
      );
      let completedTileCount = 0;
      const tileSizes = tiles.map(async ({ zoom, x, y }) => {
        const sizeBytes = await fetchTileSize(urlTemplate.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`), signal);
        completedTileCount += 1;
        onProgress(completedTileCount / tiles.length);
        return sizeBytes;
      });
      // Waits for every tile, so that no progress is reported after a failure.
      await Promise.allSettled(tileSizes);
      return sum(await Promise.all(tileSizes));
    },
    deleteAreasExcept: async () => {},
    clearTileCache: async () => {},
  };
}
