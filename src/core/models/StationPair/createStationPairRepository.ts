import { stationPairSchema, type StationPair } from '@favonio/domain';
import { doc, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore';

import { runMemberRequest } from '@/core/services/memberRequests';
import { createWritableCollectionRepository } from '@/core/writes/createWritableCollectionRepository';

const COLLECTION_NAME = 'stationPairs';

export function createStationPairRepository(firestore: Firestore) {
  return {
    ...createWritableCollectionRepository(firestore, COLLECTION_NAME, stationPairSchema),

    /** Writes all indexes atomically, and no other field. */
    updateSortIndexes(pairs: StationPair[]): Promise<void> {
      const batch = writeBatch(firestore);
      for (const { id, sortIndex } of pairs) {
        batch.update(doc(firestore, COLLECTION_NAME, id), { sortIndex, updatedAt: serverTimestamp() });
      }
      return runMemberRequest(() => batch.commit());
    },
  };
}
