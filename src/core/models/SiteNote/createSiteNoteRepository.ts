import { siteNoteSchema, type SiteNote } from '@favonio/domain';
import { collection, Timestamp, type Firestore } from 'firebase/firestore';

import { createOwnedCollectionRepository } from '@/core/cache/createOwnedCollectionRepository';

function serialiseSiteNote({ memberId, siteId, text, updatedAt }: SiteNote) {
  return { memberId, siteId, text, updatedAt: Timestamp.fromMillis(updatedAt) };
}

export function createSiteNoteRepository(firestore: Firestore) {
  return createOwnedCollectionRepository(collection(firestore, 'siteNotes'), siteNoteSchema, serialiseSiteNote);
}
