import { collection, doc, serverTimestamp, setDoc, updateDoc, type Firestore } from 'firebase/firestore';
import type { z } from 'zod';

import { createSyncedCollectionRepository } from '../cache/createSyncedCollectionRepository';
import type { SyncedCollection } from '../cache/SyncedCollection';
import { runMemberRequest } from '../services/memberRequests';

export interface WritableCollection<Entity> extends SyncedCollection<Entity> {
  /** A form takes one id when it opens, so that a repeated save cannot create a duplicate. */
  createDocumentId(): string;
  saveDocument(entity: Entity): Promise<void>;
}

export interface DeletableCollection<Entity> extends WritableCollection<Entity> {
  deleteDocument(id: string): Promise<void>;
}

export function createWritableCollectionRepository<Entity extends { id: string }>(
  firestore: Firestore,
  collectionName: string,
  schema: z.ZodType<Entity>,
): DeletableCollection<Entity> {
  const documents = collection(firestore, collectionName);
  return {
    ...createSyncedCollectionRepository(firestore, collectionName, schema),

    createDocumentId: () => doc(documents).id,

    saveDocument({ id, ...fields }) {
      return runMemberRequest(() => setDoc(doc(documents, id), { ...fields, updatedAt: serverTimestamp() }));
    },

    // The document stays, so that other phones learn of the deletion when they sync.
    deleteDocument(id) {
      return runMemberRequest(() =>
        updateDoc(doc(documents, id), { deletedAt: serverTimestamp(), updatedAt: serverTimestamp() }),
      );
    },
  };
}
