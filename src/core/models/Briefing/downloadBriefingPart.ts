import { MINUTE_MS } from '@favonio/domain';
import { min, sum } from 'd3-array';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import type { KeyedEntry } from '@/core/cache/createEntryStorage';
import { createQueryOptions } from '@/core/cache/createQueryOptions';
import type { AppServices } from '@/core/services/AppServices';
import { ApiError, ConnectionError } from '@/core/services/requestErrors';

import type { BriefingPart, BriefingScope } from './briefingParts';

/** A resumed download does not fetch again what it has just fetched. */
const FRESH_ENTRY_AGE_MS = MINUTE_MS;
/** The backend queues point forecasts for its provider and refuses a burst, and a weak signal would time one out. */
const MAX_CONCURRENT_REQUEST_COUNT = 4;

export interface DownloadedPart {
  entries: KeyedEntry[];
  fileBytes: number;
  /** The oldest sync time, or null if anything is missing. */
  syncedAtMs: number | null;
}

/** A failing source leaves the stored copy, with its age, or nothing. Only a lost connection rejects. */
export async function refreshEntry<Value>(services: AppServices, query: CachedQuery<Value>) {
  try {
    return await services.cache.queryClient.fetchQuery({
      ...createQueryOptions(services, query),
      staleTime: FRESH_ENTRY_AGE_MS,
    });
  } catch (error) {
    if (error instanceof ConnectionError) {
      throw error;
    }
    return services.cache.getEntry(query);
  }
}

async function loadInBatches<Item, Result>(items: Item[], loadItem: (item: Item) => Promise<Result>) {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += MAX_CONCURRENT_REQUEST_COUNT) {
    const batch = items.slice(startIndex, startIndex + MAX_CONCURRENT_REQUEST_COUNT);
    results.push(...(await Promise.all(batch.map(loadItem))));
  }
  return results;
}

function refreshEntries(services: AppServices, queries: CachedQuery<unknown>[]) {
  return loadInBatches(queries, async (query) => ({ key: query.key, entry: await refreshEntry(services, query) }));
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

function ignoreApiError(error: unknown): null {
  if (error instanceof ApiError) {
    return null;
  }
  throw error;
}

export async function downloadBriefingPart(part: BriefingPart, scope: BriefingScope): Promise<DownloadedPart> {
  const { services } = scope;
  const baseResults = await refreshEntries(services, part.queries);
  const scopedQueries = removeDuplicates(part.listScopedQueries?.(scope) ?? [], ({ key }) => key.join());
  const results = [...baseResults, ...(await refreshEntries(services, scopedQueries))];
  const entries = results.flatMap(({ key, entry }) => (entry ? [{ key, entry }] : []));

  const downloads = removeDuplicates(part.listDownloads?.(scope) ?? [], ({ path }) => path);
  const fileSizes = await loadInBatches(downloads, (download) =>
    services.downloads.pinFile(download).catch(ignoreApiError),
  );

  const isComplete = entries.length === results.length && !fileSizes.includes(null);
  const oldestSyncTimeMs = min(entries, ({ entry }) => entry.syncedAtMs) ?? services.clock.getNowMs();
  return { entries, fileBytes: sum(fileSizes), syncedAtMs: isComplete ? oldestSyncTimeMs : null };
}
