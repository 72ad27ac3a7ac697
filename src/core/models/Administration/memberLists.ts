import type { MemberSummary, SetEditorRoleRequest } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { useServices } from '@/core/services/ServicesContext';

import { updatePagedLists, usePagedList, type PagedList } from './pagedLists';

const QUERY_KEY_PREFIX = 'memberSearch';

/** A blank `searchText` lists the editors. */
export function useMemberSearch(searchText: string): PagedList<MemberSummary> {
  const { administration } = useServices().repositories;
  return usePagedList([QUERY_KEY_PREFIX, searchText], (cursor) => administration.findMembers(searchText, cursor));
}

export async function setEditorRole(
  { cache, repositories }: AppServices,
  request: SetEditorRoleRequest,
): Promise<MemberSummary> {
  const updatedMember = await repositories.administration.setEditorRole(request);
  updatePagedLists<MemberSummary>(cache, [QUERY_KEY_PREFIX], (members) =>
    members.map((member) => (member.id === updatedMember.id ? updatedMember : member)),
  );
  return updatedMember;
}
