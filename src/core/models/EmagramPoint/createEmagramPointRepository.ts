import { emagramPointSchema } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import { createWritableCollectionRepository } from '@/core/writes/createWritableCollectionRepository';

export function createEmagramPointRepository(firestore: Firestore) {
  return createWritableCollectionRepository(firestore, 'emagramPoints', emagramPointSchema);
}
