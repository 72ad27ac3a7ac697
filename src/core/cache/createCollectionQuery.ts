import { MINUTE_MS } from '@favonio/domain';

import type { Repositories } from '../flows/createRepositories';
import type { CachedQuery, LoadResult } from './CachedQuery';
import type { CollectionChanges, SyncedCollection } from './SyncedCollection';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export interface CollectionQuery<Entity> extends CachedQuery<Entity[]> {
  selectCollection(repositories: Repositories): SyncedCollection<Entity>;
}

export function applyCollectionChanges<Entity extends { id: string }>(
  previous: LoadResult<Entity[]> | undefined,
  { updated, deletedIds, cursor }: CollectionChanges<Entity>,
): LoadResult<Entity[]> {
  const entitiesById = new Map(previous?.value.map((entity) => [entity.id, entity]));
  updated.forEach((entity) => entitiesById.set(entity.id, entity));
  deletedIds.forEach((id) => entitiesById.delete(id));
  return { value: [...entitiesById.values()], syncToken: cursor ?? previous?.syncToken };
}

/** A permanent copy of a collection. Each refresh reads only the documents that changed. */
export function createCollectionQuery<Entity extends { id: string }>(
  collectionName: string,
  selectCollection: (repositories: Repositories) => SyncedCollection<Entity>,
): CollectionQuery<Entity> {
  const query: CollectionQuery<Entity> = {
    key: [collectionName],
    retention: 'permanent',
    refreshIntervalMs: REFRESH_INTERVAL_MS,
    selectCollection,
    async loadValue({ repositories, cache }, previous) {
      const changes = await selectCollection(repositories).fetchChanges(previous?.syncToken);
      const result = applyCollectionChanges(previous, changes);
      // A listener may have delivered later changes while this request was pending.
      const currentEntry = cache.getEntry(query);
      return currentEntry && (currentEntry.syncToken ?? '') > (result.syncToken ?? '') ? currentEntry : result;
    },
  };
  return query;
}
