import { memberSummarySchema, type PageCursor } from '@favonio/domain';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

interface MemberQuery {
  /** Undefined selects the editors. */
  searchTerm: string | undefined;
  /** The last name, first name and id after which to start. */
  cursor: PageCursor | null;
  limit: number;
}

/** Reads members in the order of their names. */
export async function readMemberSummaries(firestore: Firestore, { searchTerm, cursor, limit }: MemberQuery) {
  const members = firestore.collection('members');
  const filteredMembers =
    searchTerm === undefined
      ? members.where('roles', 'array-contains', 'editor')
      : members.where('searchTerms', 'array-contains', searchTerm);
  const query = filteredMembers.orderBy('lastName').orderBy('firstName').orderBy(FieldPath.documentId()).limit(limit);
  const snapshot = await (cursor ? query.startAfter(...cursor) : query).get();
  return snapshot.docs.map((document) => memberSummarySchema.parse({ ...document.data(), id: document.id }));
}
