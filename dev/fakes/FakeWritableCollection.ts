import type { DeletableCollection } from '@/core/writes/createWritableCollectionRepository';

import { FakeSyncedCollection } from './FakeSyncedCollection';

/** New documents get the ids `generated-1`, `generated-2` and so on. */
export class FakeWritableCollection<Entity extends { id: string }>
  extends FakeSyncedCollection<Entity>
  implements DeletableCollection<Entity>
{
  private generatedIdCount = 0;

  createDocumentId(): string {
    this.generatedIdCount += 1;
    return `generated-${this.generatedIdCount}`;
  }

  async saveDocument(entity: Entity): Promise<void> {
    this.network.throwIfOffline();
    this.putEntities(entity);
  }

  async deleteDocument(id: string): Promise<void> {
    this.network.throwIfOffline();
    this.deleteEntity(id);
  }
}
