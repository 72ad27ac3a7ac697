import type { OwnedCollection } from '@/core/cache/createOwnedCollectionRepository';

import type { FakeNetworkService } from './FakeNetworkService';

export class FakeOwnedCollection<
  Entity extends { id: string; memberId: string | null },
> implements OwnedCollection<Entity> {
  /** The number of saves and deletions that were applied. */
  writeCount = 0;
  private readonly entitiesById = new Map<string, Entity>();

  constructor(private readonly network: FakeNetworkService) {}

  async fetchDocuments(memberId: string): Promise<Entity[]> {
    this.network.throwIfOffline();
    return this.getEntities().filter((entity) => entity.memberId === memberId);
  }

  async saveDocument(entity: Entity): Promise<Entity> {
    this.acceptWrite();
    this.putEntities(entity);
    return entity;
  }

  async deleteDocument(documentId: string): Promise<void> {
    this.acceptWrite();
    this.entitiesById.delete(documentId);
  }

  getEntities(): Entity[] {
    return [...this.entitiesById.values()];
  }

  /** Creates or replaces documents, as another phone would. */
  putEntities(...entities: Entity[]): void {
    entities.forEach((entity) => this.entitiesById.set(entity.id, entity));
  }

  private acceptWrite(): void {
    this.network.throwIfOffline();
    this.writeCount += 1;
  }
}
