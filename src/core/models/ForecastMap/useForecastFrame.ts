import type { ForecastLayerId } from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import type { ResourceState } from '@/core/cache/Resource';
import { useCachedQueries } from '@/core/cache/useCachedQuery';
import { SLOW_REQUEST_MS } from '@/core/services/requestTimeout';
import { useHasLasted } from '@/hooks/useHasLasted';

import { createFrameQuery, type Frame } from './createFrameQuery';
import type { ForecastRuns } from './useForecastRuns';

interface FrameRequest {
  runs: ForecastRuns;
  layerIds: ForecastLayerId[];
  time: number;
  /** Loaded after the requested frame, so that the next step is ready. */
  prefetchTimes: number[];
}

interface FrameResult {
  /** From the previous run when `failure` is set. */
  frame: Frame | undefined;
  isLoading: boolean;
  /** Why the current run's frame is absent. */
  failure: ResourceState | undefined;
}

/** Being offline is no failure by itself, because the frame's files may be stored. */
function useFrameQuery(query: CachedQuery<Frame> | undefined): FrameResult {
  const [resource] = useCachedQueries(query ? [query] : []);
  const isAbsent = resource !== undefined && resource.data === undefined;
  const isSlow = useHasLasted(isAbsent && resource.isRefreshing, SLOW_REQUEST_MS);
  const hasFailed = isAbsent && (resource.error !== null || isSlow);
  return { frame: resource?.data, isLoading: isAbsent && !hasFailed, failure: hasFailed ? resource : undefined };
}

function createFallbackQuery({ runs, layerIds, time }: FrameRequest): CachedQuery<Frame> | undefined {
  const manifest = runs.previous?.manifest;
  return manifest?.steps.some((step) => step.time === time) ? createFrameQuery(manifest, layerIds, time) : undefined;
}

function listPrefetchQueries({ runs, layerIds, prefetchTimes }: FrameRequest): CachedQuery<Frame>[] {
  return prefetchTimes.map((time) => createFrameQuery(runs.current, layerIds, time));
}

export function useForecastFrame(request: FrameRequest | undefined): FrameResult {
  const current = useFrameQuery(request && createFrameQuery(request.runs.current, request.layerIds, request.time));
  const fallback = useFrameQuery(request && current.failure && createFallbackQuery(request));
  useCachedQueries(request && current.frame ? listPrefetchQueries(request) : []);

  if (!current.failure) {
    return current;
  }
  return { ...fallback, failure: { ...current.failure, syncedAtMs: request?.runs.previous?.syncedAtMs } };
}
