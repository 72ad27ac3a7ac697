import { DAY_MS, type Clock } from '@favonio/domain';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { sum } from 'd3-array';

import type { Unsubscribe } from '@/utils/createListenerSet';

import type { FileStorage } from '../services/FileStorage';
import type { CachedQuery, CacheEntry, CacheKey, LoadResult, Retention } from './CachedQuery';
import { createEntryStorage, type StoredEntry } from './createEntryStorage';
import { logStorageFailure } from './logStorageFailure';
import { selectOverflow } from './selectOverflow';

const MAX_WEATHER_AGE_MS = 7 * DAY_MS;
const MAX_WEATHER_BYTES = 4_000_000;

/** The query cache, mirrored to the phone's storage. */
export interface OfflineCache {
  queryClient: QueryClient;
  restoreEntries(): Promise<void>;
  getEntry<Value>(query: CachedQuery<Value>): CacheEntry<Value> | undefined;
  /** Stores a value that arrived outside `loadValue`, such as from a snapshot listener. */
  setEntry<Value>(query: CachedQuery<Value>, result: LoadResult<Value>): void;
  subscribeToEntry<Value>(query: CachedQuery<Value>, listener: (entry: CacheEntry<Value>) => void): Unsubscribe;
  /** Removes all entries of one retention from memory and storage, and discards their pending loads. */
  removeEntries(retention: Retention): Promise<void>;
  getStoredBytes(): number;
  waitForWrites(): Promise<void>;
}

export function createOfflineCache(clock: Clock, fileStorage: FileStorage): OfflineCache {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const storage = createEntryStorage(fileStorage);
  const storedEntries = new Map<string, StoredEntry>();
  let lastOperation = Promise.resolve();

  /** Runs storage operations in order, so that a late write cannot undo a removal. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(logStorageFailure);
    return result;
  }

  function subscribeToUpdates<Value>(listener: (key: CacheKey, entry: CacheEntry<Value>) => void): Unsubscribe {
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        listener(event.query.queryKey, event.query.state.data);
      }
    });
  }

  function findStoredEntries(retention: Retention): StoredEntry[] {
    return [...storedEntries.values()].filter(({ entry }) => entry.retention === retention);
  }

  async function deleteStoredEntries(entries: Iterable<StoredEntry>): Promise<void> {
    for (const { key } of entries) {
      await storage.deleteEntry(key);
      storedEntries.delete(hashKey(key));
      queryClient.removeQueries({ queryKey: key, exact: true, type: 'inactive', fetchStatus: 'idle' });
    }
  }

  function evictWeatherEntries(): Promise<void> {
    const entries = findStoredEntries('weather');
    const expired = entries.filter(({ entry }) => clock.getNowMs() - entry.syncedAtMs > MAX_WEATHER_AGE_MS);
    const overflow = selectOverflow(entries, ({ entry }) => entry.syncedAtMs, MAX_WEATHER_BYTES);
    return deleteStoredEntries(new Set([...expired, ...overflow]));
  }

  subscribeToUpdates((key, entry) => {
    const isStored = storedEntries.get(hashKey(key))?.entry === entry;
    if (entry.retention !== 'memory' && !isStored) {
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
        // updatedAt 0 marks the copy as stale, so the first screen that shows it refreshes it.
        queryClient.setQueryData(stored.key, stored.entry, { updatedAt: 0 });
      }
    },

    getEntry: (query) => queryClient.getQueryData(query.key),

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
      return enqueueOperation(() => deleteStoredEntries(findStoredEntries(retention)));
    },

    getStoredBytes: () => sum(storedEntries.values(), (stored) => stored.sizeBytes),
    waitForWrites: () => lastOperation,
  };
}
