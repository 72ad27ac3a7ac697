import type { Page, PageCursor } from '@favonio/domain';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { OfflineCache } from '@/core/cache/createOfflineCache';
import type { Resource } from '@/core/cache/Resource';
import { useQueryResource } from '@/core/cache/useCachedQuery';
import { useServices } from '@/core/services/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

type CountedPage<Item> = Page<Item> & { totalCount?: number };
type LoadedPages<Item> = InfiniteData<CountedPage<Item> & { syncedAtMs: number }>;

export interface PagedList<Item> extends Resource<Item[]> {
  /** Undefined until the first page has loaded, and for lists that the backend does not count. */
  totalCount: number | undefined;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

function joinPages<Item>({ pages }: LoadedPages<Item>) {
  return {
    value: pages.flatMap((page) => page.items),
    totalCount: pages[0]?.totalCount,
    syncedAtMs: Math.min(...pages.map((page) => page.syncedAtMs)),
  };
}

/** A list with other members' personal data. It is never stored on the phone, and sign-out removes it from memory. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor | null) => Promise<CountedPage<Item>>,
): PagedList<Item> {
  const { clock } = useServices();
  const result = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }: { pageParam: PageCursor | null }) => ({
      ...(await fetchPage(pageParam)),
      syncedAtMs: clock.getNowMs(),
    }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Item>,
    enabled: useIsScreenVisible(),
    meta: { retention: 'member' },
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
  return {
    ...useQueryResource(result),
    totalCount: result.data?.totalCount,
    hasNextPage: result.hasNextPage,
    hasNextPageFailed: result.isFetchNextPageError,
    loadNextPage: () => void result.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Shows a confirmed change at once in the lists whose key starts with `queryKey`, and then reloads them. */
export function updatePagedLists<Item>(
  { queryClient }: OfflineCache,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<LoadedPages<Item>>(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) },
  );
  void queryClient.invalidateQueries({ queryKey });
}
