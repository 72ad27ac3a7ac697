import { HOUR_MS, MINUTE_MS, type Licence, type Member, type MembershipCard } from '@favonio/domain';

import type { Resource } from '@/core/cache/Resource';

import { useMemberQuery, type MemberDataSource } from './memberQueries';

export const memberRecordSource: MemberDataSource<Member> = {
  name: 'record',
  refreshIntervalMs: 15 * MINUTE_MS,
  fetchValue: ({ members }, memberId) => members.fetchMember(memberId),
};

const licencesSource: MemberDataSource<Licence[]> = {
  name: 'licences',
  refreshIntervalMs: HOUR_MS,
  fetchValue: ({ members }, memberId) => members.fetchLicences(memberId),
};

const cardSource: MemberDataSource<MembershipCard> = {
  name: 'card',
  refreshIntervalMs: HOUR_MS,
  fetchValue: ({ members }) => members.fetchCard(),
};

export function useMemberRecord(): Resource<Member> {
  return useMemberQuery(memberRecordSource);
}

/** The stored record of the signed-in member, or null for a guest. */
export function useCurrentMember(): Member | null {
  return useMemberRecord().data ?? null;
}

/** The data is undefined for a guest. */
export function useLicences(): Resource<Licence[]> {
  return useMemberQuery(licencesSource);
}

export function useMembershipCard(): Resource<MembershipCard> {
  return useMemberQuery(cardSource);
}
