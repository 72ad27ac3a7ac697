import { clubSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createSyncedCollectionRepository } from '@/core/cache/createSyncedCollectionRepository';

export function createClubRepository(firestore: Firestore) {
  return createSyncedCollectionRepository(firestore, 'clubs', clubSchema);
}
