import type { AppServices } from '../services/AppServices';

export type CacheKey = readonly (string | number)[];

export const STORED_RETENTIONS = ['permanent', 'member', 'weather'] as const;

/**
 * - `permanent`: stored, never evicted.
 * - `member`: stored until sign-out.
 * - `weather`: stored, evicted by age and total size.
 * - `memory`: not stored. For decoded files and online-only lists.
 */
export type Retention = (typeof STORED_RETENTIONS)[number] | 'memory';

export interface LoadResult<Value> {
  value: Value;
  /** An ETag, cursor or version with which the next load fetches only what changed. */
  syncToken?: string;
}

export interface CacheEntry<Value> extends LoadResult<Value> {
  retention: Retention;
  syncedAtMs: number;
}

/** Describes one piece of server data. Unless `retention` is `memory`, its value must be plain JSON. */
export interface CachedQuery<Value> {
  key: CacheKey;
  retention: Retention;
  /** The polling interval on a visible screen. Infinity for immutable data. */
  refreshIntervalMs: number;
  /** Must reject rather than resolve with incomplete data, because the result replaces `previous`. */
  loadValue(services: AppServices, previous: CacheEntry<Value> | undefined): Promise<LoadResult<Value>>;
}
