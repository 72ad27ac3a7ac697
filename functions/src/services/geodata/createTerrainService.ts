import {
  DAY_MS,
  encodeTerrainTile,
  getTerrainTileId,
  listTerrainTiles,
  TERRAIN_BOUNDS,
  terrainManifestSchema,
  type TerrainManifest,
  type TileAddress,
} from '@favonio/domain';
import pLimit from 'p-limit';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import type { TerrainProvider } from '../../providers/TerrainProvider';
import { createVersionedChunkRepository } from '../../repositories/createVersionedChunkRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';
import { createCurrentVersionReader } from './createCurrentVersionReader';

const DATASET_ID = 'terrain';
const MAX_CONCURRENT_REQUEST_COUNT = 6;
const MAX_CACHED_TILE_COUNT = 150;

export interface TerrainService {
  /** Imports the tiles that are not stored yet. Rejects while any is still missing; the next run resumes. */
  importTerrain(): Promise<void>;
  getManifest(): Promise<TerrainManifest>;
  getTile(version: string, tileId: string): Promise<Buffer>;
}

export function createTerrainService(
  { clock, firestore, logger }: ServiceContext,
  provider: TerrainProvider,
): TerrainService {
  const repository = createVersionedChunkRepository(firestore, DATASET_ID, terrainManifestSchema);
  const getCurrentVersion = createCurrentVersionReader(clock, DATASET_ID, repository);
  const tileCache = createMemoryCache<Buffer>({ clock, timeToLiveMs: DAY_MS, maxEntryCount: MAX_CACHED_TILE_COUNT });
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);

  async function importTile(tile: TileAddress): Promise<void> {
    const tileId = getTerrainTileId(tile);
    try {
      const bytes = encodeTerrainTile(await provider.fetchHeights(tile));
      await repository.writeChunks(provider.version, [{ id: tileId, bytes }]);
    } catch (error) {
      logger.warn('Terrain tile import failed', { tileId, cause: describeError(error) });
    }
  }

  async function readTile(version: string, tileId: string): Promise<Buffer> {
    const bytes = await repository.readChunk(version, tileId);
    if (!bytes) {
      throw new ServiceError('notFound', `Terrain version ${version} has no tile ${tileId}`);
    }
    return bytes;
  }

  return {
    async importTerrain() {
      const { version, credit } = provider;
      const tiles = listTerrainTiles(TERRAIN_BOUNDS);
      const storedIds = new Set(await repository.listChunkIds(version));
      const missingTiles = tiles.filter((tile) => !storedIds.has(getTerrainTileId(tile)));
      await Promise.all(missingTiles.map((tile) => limitConcurrency(() => importTile(tile))));
      await repository.publishVersion(version, { version, credit }, tiles.map(getTerrainTileId));
      logger.info('Published terrain', { version, importedTileCount: missingTiles.length });
    },

    getManifest: async () => (await getCurrentVersion()).manifest,
    getTile: (version, tileId) => tileCache.getOrLoad(`${version}/${tileId}`, () => readTile(version, tileId)),
  };
}
