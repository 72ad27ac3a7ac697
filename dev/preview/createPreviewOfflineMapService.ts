import { getTileUrlTemplate, listTilesInBounds } from '@favonio/domain';
import { range } from 'd3-array';

import { OFFLINE_MAP_ZOOM, type OfflineMapService } from '@/core/services/OfflineMapService';
import { ConnectionError } from '@/core/services/requestErrors';

/** A browser has no offline packs. This loads an area's tiles into the HTTP cache, which a page cannot clear. */
export function createPreviewOfflineMapService(functionsUrl: string): OfflineMapService {
  const urlTemplate = getTileUrlTemplate(functionsUrl, 'nationalMap');
  return {
    async saveArea(area, { signal, onProgress }) {
      const tiles = range(OFFLINE_MAP_ZOOM.min, OFFLINE_MAP_ZOOM.max + 1).flatMap((mapZoom) =>
        listTilesInBounds(area, mapZoom + 1),
      );
      let sizeBytes = 0;
      for (const [tileIndex, { zoom, x, y }] of tiles.entries()) {
        const url = urlTemplate.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`);
        const response = await fetch(url, { signal }).catch((cause: unknown) => {
          throw new ConnectionError(`GET ${url} failed`, { cause });
        });
        sizeBytes += (await response.blob()).size;
        onProgress(tileIndex / tiles.length);
      }
      return sizeBytes;
    },
    deleteAreasExcept: async () => {},
    clearTileCache: async () => {},
  };
}
