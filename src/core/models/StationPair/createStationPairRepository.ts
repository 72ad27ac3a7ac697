import { stationPairSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createSyncedCollectionRepository } from '@/core/cache/createSyncedCollectionRepository';

export function createStationPairRepository(firestore: Firestore) {
  return createSyncedCollectionRepository(firestore, 'stationPairs', stationPairSchema);
}
