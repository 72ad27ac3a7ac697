import { MINUTE_MS, SECOND_MS } from '@favonio/domain';
import { queryOptions } from '@tanstack/react-query';

import type { AppServices } from '../services/AppServices';
import { ApiError } from '../services/requestErrors';
import type { CachedQuery, CacheEntry } from './CachedQuery';

const HTTP_TOO_MANY_REQUESTS = 429;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const UNUSED_MEMORY_ENTRY_LIFETIME_MS = 2 * MINUTE_MS;

function isTransient(error: Error | null): boolean {
  return error instanceof ApiError ? error.status >= 500 || error.status === HTTP_TOO_MANY_REQUESTS : error !== null;
}

/** Translates a CachedQuery into TanStack Query options. */
export function createQueryOptions<Value>(services: AppServices, query: CachedQuery<Value>) {
  const { key, retention, refreshIntervalMs } = query;
  return queryOptions({
    queryKey: key,
    queryFn: async (): Promise<CacheEntry<Value>> => {
      const { value, syncToken } = await query.loadValue(services, services.cache.getEntry(query));
      return { value, syncToken, retention, syncedAtMs: services.clock.getNowMs() };
    },
    meta: { retention },
    staleTime: refreshIntervalMs,
    gcTime: retention === 'memory' ? UNUSED_MEMORY_ENTRY_LIFETIME_MS : Infinity,
    refetchInterval: ({ state }) =>
      isTransient(state.error) ? Math.min(RETRY_INTERVAL_MS, refreshIntervalMs) : refreshIntervalMs,
    retry: false,
    // Loads also run offline, because some of them read stored files.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}
