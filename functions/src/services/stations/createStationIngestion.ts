import { MINUTE_MS, SECOND_MS } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import { ProviderError } from '../../providers/ProviderError';
import type { StationProvider } from '../../providers/StationProvider';
import { ingestSource } from './ingestSource';

const HTTP_TOO_MANY_REQUESTS = 429;
const RATE_LIMIT_BACKOFF_MS = 10 * MINUTE_MS;
/** A run that starts slightly early must not skip a source for a whole interval. */
const SCHEDULE_TOLERANCE_MS = 30 * SECOND_MS;

/** Returns a function that polls all due sources concurrently. A failure is logged and affects only its source. */
export function createStationIngestion(context: ServiceContext, providers: StationProvider[]): () => Promise<void> {
  const { clock, logger } = context;
  // Lost on a cold start, which is harmless: the job's own interval is within every provider's limit.
  const nextPollTimesMs = new Map<StationProvider, number>();

  async function pollSource(provider: StationProvider, sortIndex: number): Promise<void> {
    const nowMs = clock.getNowMs();
    if (nowMs + SCHEDULE_TOLERANCE_MS < (nextPollTimesMs.get(provider) ?? 0)) {
      return;
    }
    nextPollTimesMs.set(provider, nowMs + provider.pollIntervalMs);
    try {
      await ingestSource(context, provider, sortIndex);
    } catch (error) {
      if (error instanceof ProviderError && error.httpStatus === HTTP_TOO_MANY_REQUESTS) {
        nextPollTimesMs.set(provider, nowMs + RATE_LIMIT_BACKOFF_MS);
      }
      logger.error('Station ingestion failed', { sourceId: provider.source.id, cause: describeError(error) });
    }
  }

  return async function ingestStations() {
    await Promise.all(providers.map(pollSource));
  };
}
