import type { DeleteClubRequest, MemberSummary, SetEditorRoleRequest } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { createClubAdministrationRepository } from '../../repositories/administration/createClubAdministrationRepository';
import { ServiceError } from '../ServiceError';

export async function setEditorRole(
  { firestore }: ServiceContext,
  request: SetEditorRoleRequest,
): Promise<MemberSummary> {
  const member = await createClubAdministrationRepository(firestore).writeEditorRole(request);
  if (member === null) {
    throw new ServiceError('notFound', `memberId=${request.memberId} or clubId=${request.clubId} does not exist`);
  }
  return member;
}

/** Idempotent, so that a retry after a lost response succeeds. */
export async function deleteClub({ firestore }: ServiceContext, { clubId }: DeleteClubRequest): Promise<void> {
  const isDeleted = await createClubAdministrationRepository(firestore).deleteClubWithoutSites(clubId);
  if (!isDeleted) {
    throw new ServiceError('invalidRequest', `clubId=${clubId} is referenced by at least one site`);
  }
}
