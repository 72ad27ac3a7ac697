import { useQueries, useQuery } from '@tanstack/react-query';

import { useHasLasted } from '@/hooks/useHasLasted';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { ConnectionError } from '../services/requestErrors';
import { SLOW_REQUEST_MS } from '../services/requestTimeout';
import { useServices } from '../services/ServicesContext';
import type { CachedQuery, CacheEntry } from './CachedQuery';
import { createQueryOptions } from './createQueryOptions';
import type { Resource, ResourceStatus } from './Resource';

interface EntryResult<Value> {
  data: Pick<CacheEntry<Value>, 'value' | 'syncedAtMs'> | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

function useIsUnreachable(isFetching: boolean): boolean {
  const isOnline = useIsOnline();
  const isSlow = useHasLasted(isFetching, SLOW_REQUEST_MS);
  return !isOnline || isSlow;
}

function getStatus<Value>({ data, error }: EntryResult<Value>, isUnreachable: boolean): ResourceStatus {
  if (isUnreachable || error instanceof ConnectionError) {
    return 'offline';
  }
  if (error) {
    return 'error';
  }
  return data ? 'ready' : 'loading';
}

function createResource<Value>(result: EntryResult<Value>, isUnreachable: boolean): Resource<Value> {
  return {
    data: result.data?.value,
    syncedAtMs: result.data?.syncedAtMs,
    status: getStatus(result, isUnreachable),
    error: result.error,
    isRefreshing: result.isFetching,
    refetch: result.refetch,
  };
}

function retainLastError<Value>({ data, error, isFetching, refetch }: EntryResult<Value>, lastError: Error | null) {
  return { data, error: error ?? lastError, isFetching, refetch };
}

/** Converts a TanStack Query result. */
export function useQueryResource<Value>(result: EntryResult<Value>): Resource<Value> {
  return createResource(result, useIsUnreachable(result.isFetching));
}

/** Returns the stored copy at once and refreshes it while the screen is visible. */
export function useCachedQuery<Value>(query: CachedQuery<Value>, { isEnabled = true } = {}): Resource<Value> {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const result = useQuery({ ...createQueryOptions(services, query), enabled: isEnabled, subscribed: isVisible });
  return useQueryResource(retainLastError(result, services.cache.getLastError(query.key)));
}

/** useCachedQuery for a list whose length varies. */
export function useCachedQueries<Value>(queries: CachedQuery<Value>[]): Resource<Value>[] {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const results = useQueries({
    queries: queries.map((query) => createQueryOptions(services, query)),
    subscribed: isVisible,
  });
  const isUnreachable = useIsUnreachable(results.some((result) => result.isFetching));
  const lastErrors = queries.map(({ key }) => services.cache.getLastError(key));
  return results.map((result, queryIndex) =>
    createResource(retainLastError(result, lastErrors[queryIndex] ?? null), isUnreachable),
  );
}
