import type { Member } from '@favonio/domain';

import { logStorageFailure } from '../cache/logStorageFailure';
import { deleteMemberBriefing } from '../models/Briefing/Briefing';
import { createMemberQuery, memberRecordSource, setSessionMemberId } from '../models/Member/Member';
import { removeMutations } from '../models/Mutation/Mutation';
import type { AppServices } from '../services/AppServices';

/** Signs out and removes every member's data from the phone. Needs no connection and never rejects. */
export async function endSession(services: AppServices): Promise<void> {
  setSessionMemberId(null);
  const removals = [
    removeMutations((mutation) => mutation.memberId !== null),
    services.cache.removeEntries('member'),
    deleteMemberBriefing(services),
    services.repositories.account.signOut(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(logStorageFailure)));
}

export async function startSession(services: AppServices, member: Member, customToken: string): Promise<void> {
  await endSession(services);
  await services.repositories.account.signInWithToken(customToken);
  services.cache.setEntry(createMemberQuery(memberRecordSource, member.id), { value: member });
  setSessionMemberId(member.id);
}
