import { noticeSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createWritableCollectionRepository } from '@/core/writes/createWritableCollectionRepository';

export function createNoticeRepository(firestore: Firestore) {
  return createWritableCollectionRepository(firestore, 'notices', noticeSchema);
}
