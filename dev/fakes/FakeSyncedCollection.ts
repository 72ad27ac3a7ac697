import type { CollectionChanges, SyncedCollection } from '@/core/cache/SyncedCollection';
import { createListenerSet, type Unsubscribe } from '@/utils/createListenerSet';

import type { FakeNetworkService } from './FakeNetworkService';

export class FakeSyncedCollection<Entity extends { id: string }> implements SyncedCollection<Entity> {
  readonly entitiesById = new Map<string, Entity>();
  private readonly deletedIds = new Set<string>();
  private readonly changes = createListenerSet<CollectionChanges<Entity>>();

  constructor(protected readonly network: FakeNetworkService) {}

  async fetchChanges(): Promise<CollectionChanges<Entity>> {
    this.network.throwIfOffline();
    return { updated: [...this.entitiesById.values()], deletedIds: [...this.deletedIds], cursor: undefined };
  }

  subscribeToChanges(_cursor: string | undefined, listener: (changes: CollectionChanges<Entity>) => void): Unsubscribe {
    return this.changes.addListener(listener);
  }

  /** Creates or replaces documents, as another client would. */
  putEntities(...entities: Entity[]): void {
    for (const entity of entities) {
      this.entitiesById.set(entity.id, entity);
      this.deletedIds.delete(entity.id);
    }
    this.changes.notifyListeners({ updated: entities, deletedIds: [], cursor: undefined });
  }

  deleteEntity(id: string): void {
    this.entitiesById.delete(id);
    this.deletedIds.add(id);
    this.changes.notifyListeners({ updated: [], deletedIds: [id], cursor: undefined });
  }
}
