import { gunzipSync } from 'node:zlib';

import { DAY_MS, obstacleManifestSchema, type ObstacleManifest } from '@favonio/domain';
import { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import type { ObstacleProvider, ObstacleRegister } from '../../providers/ObstacleProvider';
import { createVersionedChunkRepository } from '../../repositories/createVersionedChunkRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';
import { assertPlausibleCount } from './assertPlausibleCount';
import { calculateContentHash } from './calculateContentHash';
import { createCurrentVersionReader } from './createCurrentVersionReader';
import { createObstacleCells } from './createObstacleCells';

const DATASET_ID = 'obstacles';
const MAX_CACHED_CELL_COUNT = 1000;

const storedManifestSchema = obstacleManifestSchema.extend({ providerEtag: z.string().nullable() });
type RegisterContent = Omit<z.infer<typeof storedManifestSchema>, 'retrievedAtMs' | 'credit'>;

export interface ObstacleService {
  /** Rejects, and leaves the current version in place, if the register is unusable. */
  importObstacles(): Promise<void>;
  getManifest(): Promise<ObstacleManifest>;
  /** The JSON of `Obstacle[]`, from the current or the previous version. */
  getCellJson(contentHash: string): Promise<Buffer>;
}

function listCellHashes({ hashesByCellId }: Pick<ObstacleManifest, 'hashesByCellId'>): string[] {
  return Object.values(hashesByCellId).sort();
}

function countObstacles({ spanCount, pointCount }: Pick<ObstacleManifest, 'spanCount' | 'pointCount'>): number {
  return spanCount + pointCount;
}

export function createObstacleService(
  { clock, firestore, logger }: ServiceContext,
  provider: ObstacleProvider,
): ObstacleService {
  const repository = createVersionedChunkRepository(firestore, DATASET_ID, storedManifestSchema);
  const getCurrentVersion = createCurrentVersionReader(clock, DATASET_ID, repository);
  const cellCache = createMemoryCache<Buffer>({ clock, timeToLiveMs: DAY_MS, maxEntryCount: MAX_CACHED_CELL_COUNT });

  async function publishRegister(version: string, content: RegisterContent): Promise<void> {
    const manifest = { ...content, retrievedAtMs: clock.getNowMs(), credit: provider.credit };
    await repository.publishVersion(version, manifest, listCellHashes(content));
    logger.info('Published obstacles', { version, spanCount: content.spanCount, pointCount: content.pointCount });
  }

  async function storeRegister({ etag, obstacles }: ObstacleRegister, previousCount: number): Promise<void> {
    const { chunks, ...content } = await createObstacleCells(obstacles);
    assertPlausibleCount(DATASET_ID, countObstacles(content), previousCount);
    const version = calculateContentHash(listCellHashes(content).join());
    const storedIds = new Set(await repository.listChunkIds(version));
    const missingChunks = chunks.filter((chunk) => !storedIds.has(chunk.id));
    await repository.writeChunks(version, missingChunks);
    await publishRegister(version, { ...content, providerEtag: etag });
  }

  async function readCell(contentHash: string): Promise<Buffer> {
    const { version, previousVersion } = await getCurrentVersion();
    for (const storedVersion of previousVersion === null ? [version] : [version, previousVersion]) {
      const bytes = await repository.readChunk(storedVersion, contentHash);
      if (bytes) {
        return bytes;
      }
    }
    throw new ServiceError('notFound', `No obstacle cell has the contentHash ${contentHash}`);
  }

  return {
    async importObstacles() {
      const current = await repository.readCurrentVersion();
      const register = await provider.fetchRegister(current?.manifest.providerEtag ?? null);
      if (register) {
        await storeRegister(register, current ? countObstacles(current.manifest) : 0);
      } else if (current) {
        await publishRegister(current.version, current.manifest);
      }
    },

    getManifest: async () => (await getCurrentVersion()).manifest,
    getCellJson: async (contentHash) => gunzipSync(await cellCache.getOrLoad(contentHash, () => readCell(contentHash))),
  };
}
