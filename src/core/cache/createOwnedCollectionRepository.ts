import { deleteDoc, doc, setDoc, type CollectionReference, type DocumentData } from 'firebase/firestore';
import type { z } from 'zod';

import { fetchMemberDocuments, runMemberRequest } from '../services/memberRequests';

/** A collection whose documents only their owner writes. Repeating a write changes nothing. */
export interface OwnedCollection<Entity> {
  fetchDocuments(memberId: string): Promise<Entity[]>;
  /** Resolves with the stored document, whose id Firestore may have assigned. */
  saveDocument(document: Entity): Promise<Entity>;
  deleteDocument(documentId: string): Promise<void>;
}

export function createOwnedCollectionRepository<Entity extends { id: string }>(
  documents: CollectionReference,
  schema: z.ZodType<Entity>,
  serialiseEntity: (entity: Entity) => DocumentData,
): OwnedCollection<Entity> {
  return {
    fetchDocuments: (memberId) => fetchMemberDocuments(documents, memberId, schema),
    async saveDocument(entity) {
      await runMemberRequest(() => setDoc(doc(documents, entity.id), serialiseEntity(entity)));
      return entity;
    },
    deleteDocument: (documentId) => runMemberRequest(() => deleteDoc(doc(documents, documentId))),
  };
}
