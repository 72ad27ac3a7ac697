import { emagramPointSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createSyncedCollectionRepository } from '@/core/cache/createSyncedCollectionRepository';

export function createEmagramPointRepository(firestore: Firestore) {
  return createSyncedCollectionRepository(firestore, 'emagramPoints', emagramPointSchema);
}
