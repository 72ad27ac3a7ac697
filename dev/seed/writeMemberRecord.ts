import { createMemberSearchTerms, type Licence, type Member } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

export type LicenceFields = Omit<Licence, 'id' | 'memberId'>;

export function getSampleEmailAddress(memberId: string): string {
  return `${memberId}@members.example`;
}

/** Writes what the association's import would: the member, a contact address and the licences. */
export async function writeMemberRecord(
  firestore: Firestore,
  { id: memberId, ...memberFields }: Member,
  licences: LicenceFields[] = [],
): Promise<void> {
  const batch = firestore.batch();
  batch.set(firestore.doc(`members/${memberId}`), {
    ...memberFields,
    searchTerms: createMemberSearchTerms(memberFields),
  });
  batch.set(firestore.doc(`memberContacts/${memberId}`), { email: getSampleEmailAddress(memberId) });
  licences.forEach((licence, licenceIndex) => {
    batch.set(firestore.doc(`licences/${memberId}-${licenceIndex}`), { ...licence, memberId });
  });
  await batch.commit();
}
