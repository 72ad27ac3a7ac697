import { clubSchema, type Club } from '@favonio/domain';
import type { Firestore } from 'firebase/firestore';

import {
  createWritableCollectionRepository,
  type WritableCollection,
} from '@/core/writes/createWritableCollectionRepository';

export function createClubRepository(firestore: Firestore): WritableCollection<Club> {
  return createWritableCollectionRepository(firestore, 'clubs', clubSchema);
}
