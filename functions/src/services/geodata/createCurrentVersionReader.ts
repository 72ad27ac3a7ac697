import { MINUTE_MS, type Clock } from '@favonio/domain';

import type { PublishedVersion, VersionedChunkRepository } from '../../repositories/createVersionedChunkRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

/** Returns a function that reads a dataset's current version from Firestore at most once a minute. */
export function createCurrentVersionReader<Manifest>(
  clock: Clock,
  datasetId: string,
  repository: VersionedChunkRepository<Manifest>,
): () => Promise<PublishedVersion<Manifest>> {
  const cache = createMemoryCache<PublishedVersion<Manifest>>({ clock, timeToLiveMs: MINUTE_MS, maxEntryCount: 1 });
  return () =>
    cache.getOrLoad(datasetId, async () => {
      const current = await repository.readCurrentVersion();
      if (!current) {
        throw new ServiceError('unavailable', `The dataset ${datasetId} has no published version`);
      }
      return current;
    });
}
