import { DAY_MS, zoneManifestSchema, type ZoneDatasetId, type ZoneManifest } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import type { AirspaceProvider } from '../../providers/AirspaceProvider';
import {
  createVersionedChunkRepository,
  MAX_CHUNK_BYTES,
  type Chunk,
} from '../../repositories/createVersionedChunkRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';
import { assertPlausibleCount } from './assertPlausibleCount';
import { calculateContentHash } from './calculateContentHash';
import { createCurrentVersionReader } from './createCurrentVersionReader';

const CHUNK_ID_LENGTH = 4;

export interface ZoneService {
  /** Rejects, and leaves the current version in place, if the feed is unusable. */
  ingestZones(): Promise<void>;
  getManifest(): Promise<ZoneManifest>;
  /** The JSON of `Airspace[]`. */
  getZonesJson(version: string): Promise<Buffer>;
}

/** The ids are zero-padded so that they sort in content order. */
function splitIntoChunks(bytes: Buffer): Chunk[] {
  return Array.from({ length: Math.ceil(bytes.length / MAX_CHUNK_BYTES) }, (_, chunkIndex) => ({
    id: String(chunkIndex).padStart(CHUNK_ID_LENGTH, '0'),
    bytes: bytes.subarray(chunkIndex * MAX_CHUNK_BYTES, (chunkIndex + 1) * MAX_CHUNK_BYTES),
  }));
}

/** Stores and serves the airspaces or the wildlife zones. */
export function createZoneService(
  { clock, firestore, logger }: ServiceContext,
  provider: AirspaceProvider,
  datasetId: ZoneDatasetId,
): ZoneService {
  const repository = createVersionedChunkRepository(firestore, datasetId, zoneManifestSchema);
  const getCurrentVersion = createCurrentVersionReader(clock, datasetId, repository);
  const jsonCache = createMemoryCache<Buffer>({ clock, timeToLiveMs: DAY_MS, maxEntryCount: 4 });

  async function readZonesJson(version: string): Promise<Buffer> {
    const chunkIds = await repository.listChunkIds(version);
    const chunks = await Promise.all(chunkIds.map((chunkId) => repository.readChunk(version, chunkId)));
    const json = Buffer.concat(chunks.filter((chunk) => chunk !== null));
    if (json.length === 0 || calculateContentHash(json) !== version) {
      throw new ServiceError('notFound', `The dataset ${datasetId} has no complete version ${version}`);
    }
    return json;
  }

  return {
    async ingestZones() {
      const { zones, skippedCount } = await provider.fetchZones(datasetId);
      const zoneCount = zones.length;
      const current = await repository.readCurrentVersion();
      assertPlausibleCount(datasetId, zoneCount, current?.manifest.zoneCount ?? 0);

      const json = Buffer.from(JSON.stringify(zones));
      const version = calculateContentHash(json);
      const chunks = splitIntoChunks(json);
      const chunkIds = chunks.map((chunk) => chunk.id);
      const manifest = { version, retrievedAtMs: clock.getNowMs(), zoneCount, skippedCount, credit: provider.credit };
      await repository.writeChunks(version, chunks);
      await repository.publishVersion(version, manifest, chunkIds);
      logger.info('Published zones', { datasetId, version, zoneCount, skippedCount });
    },

    getManifest: async () => (await getCurrentVersion()).manifest,
    getZonesJson: (version) => jsonCache.getOrLoad(version, () => readZonesJson(version)),
  };
}
