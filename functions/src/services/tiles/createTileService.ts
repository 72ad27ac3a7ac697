import {
  DAY_MS,
  isTileInBounds,
  MINUTE_MS,
  TILE_LAYERS,
  type Clock,
  type TileAddress,
  type TileLayerId,
} from '@favonio/domain';
import { LRUCache } from 'lru-cache';

import { describeError } from '../../describeError';
import type { Logger } from '../../Logger';
import { ProviderError } from '../../providers/ProviderError';
import type { TileProvider } from '../../providers/TileProvider';
import { ServiceError } from '../ServiceError';

const MAX_CACHE_SIZE_BYTES = 128 * 1024 * 1024;
/** Bounds the number of entries that record a missing tile. */
const ENTRY_OVERHEAD_BYTES = 512;
const TIME_TO_LIVE_MS = DAY_MS;

/** geo.admin.ch asks clients to slow down after HTTP 429 and to stop after HTTP 403. */
const BACKOFF_MS_BY_STATUS = new Map<number | undefined, number>([
  [429, MINUTE_MS],
  [403, 30 * MINUTE_MS],
]);

interface CachedTile {
  image: Buffer | null;
  expiresAtMs: number;
}

function assertTileInLayer(layerId: TileLayerId, tile: TileAddress): void {
  const { minZoom, maxZoom, bounds } = TILE_LAYERS[layerId];
  if (tile.zoom < minZoom || tile.zoom > maxZoom) {
    throw new ServiceError('invalidRequest', `zoom must be between ${minZoom} and ${maxZoom}, received ${tile.zoom}`);
  }
  if (!isTileInBounds(tile, bounds)) {
    throw new ServiceError('notFound', `Tile x=${tile.x}, y=${tile.y} is outside the bounds of ${layerId}`);
  }
}

export function createTileService({ clock, logger }: { clock: Clock; logger: Logger }, provider: TileProvider) {
  const cachedTiles = new LRUCache<string, CachedTile>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: ({ image }) => ENTRY_OVERHEAD_BYTES + (image?.length ?? 0),
  });
  const pendingRequests = new Map<string, Promise<Buffer | null>>();
  let backoffEndMs = 0;

  async function fetchWithBackoff(layerId: TileLayerId, tile: TileAddress): Promise<Buffer | null> {
    if (clock.getNowMs() < backoffEndMs) {
      throw new ServiceError('rateLimited', `Tile requests are paused until ${new Date(backoffEndMs).toISOString()}`);
    }
    try {
      return await provider.fetchTile(layerId, tile);
    } catch (error) {
      const backoffMs = error instanceof ProviderError ? BACKOFF_MS_BY_STATUS.get(error.httpStatus) : undefined;
      if (backoffMs !== undefined) {
        backoffEndMs = Math.max(backoffEndMs, clock.getNowMs() + backoffMs);
      }
      throw error;
    }
  }

  async function refreshTile(key: string, layerId: TileLayerId, tile: TileAddress): Promise<Buffer | null> {
    try {
      const image = await fetchWithBackoff(layerId, tile);
      cachedTiles.set(key, { image, expiresAtMs: clock.getNowMs() + TIME_TO_LIVE_MS });
      return image;
    } catch (error) {
      const expiredTile = cachedTiles.get(key);
      if (!expiredTile) {
        throw error;
      }
      logger.warn('Serving an expired tile', { key, cause: describeError(error) });
      return expiredTile.image;
    } finally {
      pendingRequests.delete(key);
    }
  }

  return {
    /** Resolves with null if the provider has no such tile. Concurrent calls for one tile share one request. */
    async getTile(layerId: TileLayerId, tile: TileAddress): Promise<Buffer | null> {
      assertTileInLayer(layerId, tile);
      const key = `${layerId}/${tile.zoom}/${tile.x}/${tile.y}`;
      const cachedTile = cachedTiles.get(key);
      if (cachedTile && clock.getNowMs() < cachedTile.expiresAtMs) {
        return cachedTile.image;
      }
      const request = pendingRequests.get(key) ?? refreshTile(key, layerId, tile);
      pendingRequests.set(key, request);
      return request;
    },
  };
}
