import { noticeSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createSyncedCollectionRepository } from '@/core/cache/createSyncedCollectionRepository';

export function createNoticeRepository(firestore: Firestore) {
  return createSyncedCollectionRepository(firestore, 'notices', noticeSchema);
}
