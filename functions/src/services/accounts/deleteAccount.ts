import { createMemberContentRepository } from '../../repositories/accounts/createMemberContentRepository';
import type { AccountContext } from './AccountContext';
import { revokeSessions } from './sessions';

/** The membership record, its contact address and the licences stay with the association. */
export async function deleteAccount(context: AccountContext, memberId: string): Promise<void> {
  const memberContent = createMemberContentRepository(context.firestore);
  // The first pass runs while the member can still retry. The second removes what another phone wrote meanwhile.
  await memberContent.removeMemberContent(memberId);
  await revokeSessions(context, memberId);
  await memberContent.removeMemberContent(memberId);
  await context.auth.deleteUser(memberId);
}
