import type { Unsubscribe } from '@/utils/createListenerSet';

export interface CollectionChanges<Entity> {
  updated: Entity[];
  deletedIds: string[];
  /** The highest `updatedAt` among the changes, or undefined to keep the previous cursor. Sorts as a string. */
  cursor: string | undefined;
}

/** A Firestore collection that phones copy incrementally. Without a cursor, every document is a change. */
export interface SyncedCollection<Entity> {
  fetchChanges(cursor: string | undefined): Promise<CollectionChanges<Entity>>;
  subscribeToChanges(cursor: string | undefined, listener: (changes: CollectionChanges<Entity>) => void): Unsubscribe;
}
