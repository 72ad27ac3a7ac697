import { siteSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createSyncedCollectionRepository } from '@/core/cache/createSyncedCollectionRepository';

export function createSiteRepository(firestore: Firestore) {
  return createSyncedCollectionRepository(firestore, 'sites', siteSchema);
}
