import {
  forecastManifestSchema,
  getForecastManifestPath,
  MINUTE_MS,
  type ForecastManifest,
  type ForecastProductId,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

const RADAR_REFRESH_INTERVAL_MS = MINUTE_MS;
const MODEL_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export interface ForecastRuns {
  current: ForecastManifest;
  /** The run that this phone had before, whose stored frames stand in for those that cannot be loaded. */
  previous: { manifest: ForecastManifest; syncedAtMs: number } | null;
}

function createRunsQuery(productId: ForecastProductId): CachedQuery<ForecastRuns> {
  const manifestQuery = createApiQuery({
    path: getForecastManifestPath(productId),
    schema: forecastManifestSchema,
    retention: 'weather',
    refreshIntervalMs: productId === 'radar' ? RADAR_REFRESH_INTERVAL_MS : MODEL_REFRESH_INTERVAL_MS,
  });
  return {
    ...manifestQuery,
    async loadValue(services, entry) {
      const manifestEntry = entry && { ...entry, value: entry.value.current };
      const { value: current, syncToken } = await manifestQuery.loadValue(services, manifestEntry);
      const isNewRun = manifestEntry !== undefined && manifestEntry.value.runTime !== current.runTime;
      const previous = isNewRun
        ? { manifest: manifestEntry.value, syncedAtMs: manifestEntry.syncedAtMs }
        : (entry?.value.previous ?? null);
      return { value: { current, previous }, syncToken };
    },
  };
}

export function useForecastRuns(productId: ForecastProductId): Resource<ForecastRuns> {
  return useCachedQuery(createRunsQuery(productId));
}
