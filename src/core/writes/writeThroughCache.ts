import type { CachedQuery } from '../cache/CachedQuery';
import { applyCollectionChanges } from '../cache/createCollectionQuery';
import type { OfflineCache } from '../cache/createOfflineCache';

interface CollectionWrite<Entity> {
  sendRequest(): Promise<void>;
  updated?: Entity[];
  deletedIds?: string[];
}

/**
 * Applies a write to the stored copy once the backend has confirmed it, so that lists show it without another read.
 * The sync cursor stays, so the next sync still delivers the server's version.
 */
export async function writeThroughCache<Entity extends { id: string }>(
  cache: OfflineCache,
  query: CachedQuery<Entity[]>,
  { sendRequest, updated = [], deletedIds = [] }: CollectionWrite<Entity>,
): Promise<void> {
  const entitiesBeforeWrite = new Set(cache.getEntry(query)?.value);
  await sendRequest();

  const entry = cache.getEntry(query);
  if (!entry) {
    return;
  }
  // An entity that a sync delivered during the request is at least as new as the written one.
  const syncedIds = new Set(entry.value.filter((entity) => !entitiesBeforeWrite.has(entity)).map(({ id }) => id));
  const changes = { updated: updated.filter(({ id }) => !syncedIds.has(id)), deletedIds, cursor: undefined };
  cache.queryClient.setQueryData(query.key, { ...entry, ...applyCollectionChanges(entry, changes) });
}
