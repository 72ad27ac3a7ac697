import { MINUTE_MS, SECOND_MS, type Position } from '@favonio/domain';
import pLimit from 'p-limit';
import { z } from 'zod';

import type { ProviderContext } from '../ProviderContext';
import { ProviderError } from '../ProviderError';
import { parseWithSchema } from './parseLocations';

const FREE_API_URL = 'https://api.open-meteo.com';
const CUSTOMER_API_URL = 'https://customer-api.open-meteo.com';

/** A phone is waiting, and the caller may have a stored copy to send instead. */
const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
const QUEUE_TIMEOUT_MS = 5 * SECOND_MS;
const RUN_TIME_LIFETIME_MS = 10 * MINUTE_MS;

const metadataSchema = z.object({ last_run_initialisation_time: z.int().positive() });

export function createOpenMeteoClient({ http, clock, environment }: ProviderContext) {
  const apiKey = environment.OPEN_METEO_API_KEY;
  const baseUrl = environment.OPEN_METEO_API_URL || (apiKey ? CUSTOMER_API_URL : FREE_API_URL);
  const runTimes = new Map<string, { runTime: number; expiresAtMs: number }>();
  // The free tier serves one request at a time, and answers 429 when more than 5 are pending.
  const runInSequence = pLimit(1);

  function fetchJson(path: string): Promise<unknown> {
    const queuedAtMs = clock.getNowMs();
    return runInSequence(() => {
      if (clock.getNowMs() - queuedAtMs > QUEUE_TIMEOUT_MS) {
        throw new ProviderError(`The Open-Meteo request exceeded the queue timeout of ${QUEUE_TIMEOUT_MS} ms`);
      }
      const headers = apiKey ? { 'x-api-key': apiKey } : undefined;
      return http.fetchJson(baseUrl + path, { headers, timeoutMs: REQUEST_TIMEOUT_MS });
    });
  }

  return {
    async fetchForecast(positions: Position[], parameters: Record<string, string>): Promise<unknown> {
      // The API refuses an empty coordinate list.
      if (positions.length === 0) {
        return [];
      }
      const query = new URLSearchParams({
        latitude: positions.map(({ lat }) => lat).join(),
        longitude: positions.map(({ lon }) => lon).join(),
        timeformat: 'unixtime',
        ...parameters,
      });
      return fetchJson(`/v1/forecast?${query}`);
    },

    /** A forecast response does not name its run, so this reads the metadata of the model's data directory. */
    async fetchRunTime(modelDirectory: string): Promise<number> {
      const cached = runTimes.get(modelDirectory);
      if (cached && clock.getNowMs() < cached.expiresAtMs) {
        return cached.runTime;
      }
      const body = await fetchJson(`/data/${modelDirectory}/static/meta.json`);
      const runTime = parseWithSchema(metadataSchema, body, 'meta.json').last_run_initialisation_time * SECOND_MS;
      runTimes.set(modelDirectory, { runTime, expiresAtMs: clock.getNowMs() + RUN_TIME_LIFETIME_MS });
      return runTime;
    },
  };
}
