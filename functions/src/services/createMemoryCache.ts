import type { Clock } from '@favonio/domain';
import { LRUCache } from 'lru-cache';

interface MemoryCacheOptions {
  clock: Clock;
  timeToLiveMs: number;
  maxEntryCount: number;
}

export interface MemoryCache<Value> {
  /** Concurrent calls for one key share one `loadValue` call. A rejection is not cached. */
  getOrLoad(key: string, loadValue: () => Promise<Value>): Promise<Value>;
}

/** A cache for one function instance. */
export function createMemoryCache<Value>(options: MemoryCacheOptions): MemoryCache<Value> {
  const { clock, timeToLiveMs, maxEntryCount } = options;
  const entries = new LRUCache<string, { value: Promise<Value>; expiresAtMs: number }>({ max: maxEntryCount });

  return {
    getOrLoad(key, loadValue) {
      const entry = entries.get(key);
      if (entry && clock.getNowMs() < entry.expiresAtMs) {
        return entry.value;
      }
      const value = loadValue();
      entries.set(key, { value, expiresAtMs: clock.getNowMs() + timeToLiveMs });
      value.catch(() => entries.delete(key));
      return value;
    },
  };
}
