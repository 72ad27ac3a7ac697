import type { Clock } from '@favonio/domain';

import { createDownloadCache } from '../cache/createDownloadCache';
import { createOfflineCache } from '../cache/createOfflineCache';
import { createApiClient, type FetchFunction } from './createApiClient';
import { createServerClock } from './createServerClock';
import type { FileStorage } from './FileStorage';

interface DataServiceOptions {
  functionsUrl: string;
  fileStorage: FileStorage;
  fetch?: FetchFunction;
  deviceClock?: Clock;
  monotonicClock?: Clock;
}

/** The part of AppServices that every entry point assembles in the same way. */
export function createDataServices({
  functionsUrl,
  fileStorage,
  fetch = globalThis.fetch,
  deviceClock = { getNowMs: () => Date.now() },
  monotonicClock = { getNowMs: () => performance.now() },
}: DataServiceOptions) {
  const clock = createServerClock(deviceClock, monotonicClock);
  const api = createApiClient({ baseUrl: `${functionsUrl}/api`, fetch, clock, deviceClock });
  return {
    functionsUrl,
    clock,
    api,
    fileStorage,
    cache: createOfflineCache(clock, fileStorage),
    downloads: createDownloadCache(api, fileStorage),
  };
}
