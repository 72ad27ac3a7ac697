import {
  licenceSchema,
  memberSchema,
  membershipCardSchema,
  type Licence,
  type Member,
  type MembershipCard,
} from '@favonio/domain';
import { collection, doc, getDocFromServer } from 'firebase/firestore';

import type { FirebaseClients } from '@/core/config/createFirebaseClients';
import { callFunction } from '@/core/services/callFunction';
import { fetchMemberDocuments, parseDocument, runMemberRequest } from '@/core/services/memberRequests';

export interface MemberRepository {
  /** Rejects with a RefusedRequestError once the session has been revoked. */
  fetchMember(memberId: string): Promise<Member>;
  fetchLicences(memberId: string): Promise<Licence[]>;
  /** The card of the signed-in member. */
  fetchCard(): Promise<MembershipCard>;
}

export function createMemberRepository({ firestore, functions }: FirebaseClients): MemberRepository {
  return {
    async fetchMember(memberId) {
      const snapshot = await runMemberRequest(() => getDocFromServer(doc(firestore, 'members', memberId)));
      return parseDocument(snapshot, memberSchema);
    },
    fetchLicences: (memberId) => fetchMemberDocuments(collection(firestore, 'licences'), memberId, licenceSchema),
    fetchCard: () => callFunction(functions, 'issueMembershipCard', null, membershipCardSchema),
  };
}
