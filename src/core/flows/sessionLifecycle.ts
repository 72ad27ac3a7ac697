import type { Member } from '@favonio/domain';

import { logStorageFailure } from '../cache/logStorageFailure';
import { deleteMemberBriefing } from '../models/Briefing/Briefing';
import { createMemberQuery, memberRecordSource, setSessionMemberId } from '../models/Member/Member';
import { removeMutations } from '../models/Mutation/Mutation';
import type { AppServices } from '../services/AppServices';

/** endSession that keeps the queued changes, so that the same member's next session sends them. */
export async function suspendSession(services: AppServices): Promise<void> {
  setSessionMemberId(null);
  const removals = [
    services.cache.removeEntries('member'),
    deleteMemberBriefing(services),
    services.repositories.account.signOut(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(logStorageFailure)));
}

/** Signs out and removes every member's data from the phone. Needs no connection and never rejects. */
export async function endSession(services: AppServices): Promise<void> {
  await removeMutations(({ memberId }) => memberId !== null);
  await suspendSession(services);
}

export async function startSession(services: AppServices, member: Member, customToken: string): Promise<void> {
  await removeMutations(({ memberId }) => memberId !== null && memberId !== member.id);
  await suspendSession(services);
  await services.repositories.account.signInWithToken(customToken);
  services.cache.setEntry(createMemberQuery(memberRecordSource, member.id), { value: member });
  setSessionMemberId(member.id);
}
