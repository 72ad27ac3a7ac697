import { FieldValue, type Firestore as AdminFirestore } from 'firebase-admin/firestore';
import { serverTimestamp } from 'firebase/firestore';

import { createTestClub, createTestSite } from '@tests/support/fixtures/createTestSite';

/** The fields that a client writes for an entity of a synced collection. */
export function createClientFields<Entity extends { id: string }>({ id, ...fields }: Entity) {
  return { ...fields, updatedAt: serverTimestamp() };
}

export async function storeSyncedEntity<Entity extends { id: string }>(
  firestore: AdminFirestore,
  collectionName: string,
  { id, ...fields }: Entity,
): Promise<void> {
  await firestore.doc(`${collectionName}/${id}`).set({ ...fields, updatedAt: FieldValue.serverTimestamp() });
}

/** Stores club-a with the site niederhorn, and club-b with the site niesen. */
export async function storeClubsAndSites(firestore: AdminFirestore): Promise<void> {
  await Promise.all([
    storeSyncedEntity(firestore, 'clubs', createTestClub()),
    storeSyncedEntity(firestore, 'clubs', createTestClub({ id: 'club-b' })),
    storeSyncedEntity(firestore, 'sites', createTestSite()),
    storeSyncedEntity(firestore, 'sites', createTestSite({ id: 'niesen', clubId: 'club-b' })),
  ]);
}
