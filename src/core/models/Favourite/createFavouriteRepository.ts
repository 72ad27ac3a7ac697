import { favouriteSchema, type Favourite } from '@favonio/domain';
import { collection, Timestamp, type Firestore } from 'firebase/firestore';

import { createOwnedCollectionRepository } from '@/core/cache/createOwnedCollectionRepository';

function serialiseFavourite({ memberId, kind, targetId, createdAt }: Favourite) {
  return { memberId, kind, targetId, createdAt: Timestamp.fromMillis(createdAt) };
}

export function createFavouriteRepository(firestore: Firestore) {
  return createOwnedCollectionRepository(collection(firestore, 'favourites'), favouriteSchema, serialiseFavourite);
}
