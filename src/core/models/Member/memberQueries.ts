import type { CachedQuery } from '@/core/cache/CachedQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import type { Repositories } from '@/core/flows/createRepositories';

import { getSessionMemberId, useSessionMemberId } from './sessionStore';

/** Describes data that belongs to one member and is stored until sign-out. */
export interface MemberDataSource<Value> {
  name: string;
  refreshIntervalMs: number;
  fetchValue(repositories: Repositories, memberId: string): Promise<Value>;
}

export function createMemberQuery<Value>(source: MemberDataSource<Value>, memberId: string | null): CachedQuery<Value> {
  return {
    key: ['member', memberId ?? '', source.name],
    retention: 'member',
    refreshIntervalMs: source.refreshIntervalMs,
    async loadValue({ repositories }) {
      if (memberId === null) {
        throw new Error(`The query ${source.name} requires a memberId`);
      }
      const value = await source.fetchValue(repositories, memberId);
      if (getSessionMemberId() !== memberId) {
        throw new Error(`The session ended while the query ${source.name} was loading`);
      }
      return { value };
    },
  };
}

/** The signed-in member's data. For a guest, nothing is loaded and `data` is undefined. */
export function useMemberQuery<Value>(source: MemberDataSource<Value>, { isEnabled = true } = {}): Resource<Value> {
  const memberId = useSessionMemberId();
  return useCachedQuery(createMemberQuery(source, memberId), { isEnabled: isEnabled && memberId !== null });
}
