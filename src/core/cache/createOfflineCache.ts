import { DAY_MS, type Clock } from '@favonio/domain';
import { hashKey, QueryCache, QueryClient } from '@tanstack/react-query';
import { sum } from 'd3-array';

import type { Unsubscribe } from '@/utils/createListenerSet';

import type { FileStorage } from '../services/FileStorage';
import {
  STORED_RETENTIONS,
  type CachedQuery,
  type CacheEntry,
  type CacheKey,
  type LoadResult,
  type Retention,
} from './CachedQuery';
import { createEntryStorage, type KeyedEntry, type StoredEntry } from './createEntryStorage';
import { logStorageFailure } from './logStorageFailure';
import { selectOverflow } from './selectOverflow';

const MAX_WEATHER_AGE_MS = 7 * DAY_MS;
const MAX_WEATHER_BYTES = 4_000_000;

/** Marks a restored copy as stale, so that the first screen that shows it refreshes it. */
const RESTORED_UPDATE_TIME = 0;

/** The query cache, mirrored to the phone's storage. */
export interface OfflineCache {
  queryClient: QueryClient;
  restoreEntries(): Promise<void>;
  getEntry<Value>(query: CachedQuery<Value>): CacheEntry<Value> | undefined;
  /**
   * The last error of a query that has no data. TanStack Query clears its own during a retry, which
   * would swap the error for a skeleton, and loop where the error state mounts another user of the same query.
   */
  getLastError(key: CacheKey): Error | null;
  /** Stores a value that arrived outside `loadValue`, such as from a snapshot listener. */
  setEntry<Value>(query: CachedQuery<Value>, result: LoadResult<Value>): void;
  subscribeToEntry<Value>(query: CachedQuery<Value>, listener: (entry: CacheEntry<Value>) => void): Unsubscribe;
  /** Removes all entries of one retention from memory and storage, and discards their pending loads. */
  removeEntries(retention: Retention): Promise<void>;
  /** Replaces the fallback entries, which the caller stores itself. Each is served whenever no newer one is cached. */
  pinEntries(entries: KeyedEntry[]): void;
  getStoredBytes(retention: Retention): number;
  waitForWrites(): Promise<void>;
}

export function createOfflineCache(clock: Clock, fileStorage: FileStorage): OfflineCache {
  const lastErrorByQuery = new WeakMap<object, Error>();
  const queryCache = new QueryCache({
    onError: (error, query) => lastErrorByQuery.set(query, error),
    onSuccess: (_entry, query) => lastErrorByQuery.delete(query),
  });
  const queryClient = new QueryClient({
    queryCache,
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { networkMode: 'always' } },
  });
  const storage = createEntryStorage(fileStorage);
  const storedEntries = new Map<string, StoredEntry>();
  let pinnedEntries: KeyedEntry[] = [];
  let lastOperation = Promise.resolve();

  /** Runs storage operations in order, so that a late write cannot undo a removal. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(logStorageFailure);
    return result;
  }

  function subscribeToUpdates<Value>(listener: (key: CacheKey, entry: CacheEntry<Value>) => void): Unsubscribe {
    return queryCache.subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        listener(event.query.queryKey, event.query.state.data);
      }
    });
  }

  function findStoredEntries(retention: Retention): StoredEntry[] {
    return [...storedEntries.values()].filter(({ entry }) => entry.retention === retention);
  }

  function restoreEntry({ key, entry }: KeyedEntry): void {
    const cachedEntry = queryClient.getQueryData<CacheEntry<unknown>>(key);
    if (!cachedEntry || cachedEntry.syncedAtMs < entry.syncedAtMs) {
      queryClient.setQueryData(key, entry, { updatedAt: RESTORED_UPDATE_TIME });
    }
  }

  async function deleteStoredEntries(entries: Iterable<StoredEntry>): Promise<void> {
    for (const { key } of entries) {
      await storage.deleteEntry(key);
      storedEntries.delete(hashKey(key));
      queryClient.removeQueries({ queryKey: key, exact: true, type: 'inactive', fetchStatus: 'idle' });
      pinnedEntries.forEach(restoreEntry);
    }
  }

  function evictWeatherEntries(): Promise<void> {
    const entries = findStoredEntries('weather');
    const expired = entries.filter(({ entry }) => clock.getNowMs() - entry.syncedAtMs > MAX_WEATHER_AGE_MS);
    const overflow = selectOverflow(entries, ({ entry }) => entry.syncedAtMs, MAX_WEATHER_BYTES);
    return deleteStoredEntries(new Set([...expired, ...overflow]));
  }

  subscribeToUpdates((key, entry) => {
    const isRestored = queryClient.getQueryState(key)?.dataUpdatedAt === RESTORED_UPDATE_TIME;
    if (STORED_RETENTIONS.some((retention) => retention === entry.retention) && !isRestored) {
      void enqueueOperation(async () => {
        storedEntries.set(hashKey(key), await storage.writeEntry(key, entry));
        await evictWeatherEntries();
      });
    }
  });

  return {
    queryClient,

    async restoreEntries() {
      for (const stored of await storage.readEntries()) {
        storedEntries.set(hashKey(stored.key), stored);
        restoreEntry(stored);
      }
    },

    getEntry: (query) => queryClient.getQueryData(query.key),

    getLastError(key) {
      const query = queryCache.get(hashKey(key));
      return query && query.state.data === undefined ? (lastErrorByQuery.get(query) ?? null) : null;
    },

    setEntry({ key, retention }, result) {
      queryClient.setQueryData(key, { ...result, retention, syncedAtMs: clock.getNowMs() });
    },

    subscribeToEntry<Value>(query: CachedQuery<Value>, listener: (entry: CacheEntry<Value>) => void) {
      return subscribeToUpdates<Value>((key, entry) => {
        if (hashKey(key) === hashKey(query.key)) {
          listener(entry);
        }
      });
    },

    removeEntries(retention) {
      queryClient.removeQueries({
        predicate: ({ queryKey, meta }) =>
          retention === (meta?.retention ?? queryClient.getQueryData<CacheEntry<unknown>>(queryKey)?.retention),
      });
      pinnedEntries.forEach(restoreEntry);
      return enqueueOperation(() => deleteStoredEntries(findStoredEntries(retention)));
    },

    pinEntries(entries) {
      pinnedEntries = entries;
      pinnedEntries.forEach(restoreEntry);
    },

    getStoredBytes: (retention) => sum(findStoredEntries(retention), (stored) => stored.sizeBytes),
    waitForWrites: () => lastOperation,
  };
}
