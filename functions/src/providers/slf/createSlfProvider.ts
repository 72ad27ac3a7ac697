import { MINUTE_MS } from '@favonio/domain';

import { HTTP_NOT_MODIFIED } from '../createHttpClient';
import type { ProviderContext } from '../ProviderContext';
import { ProviderError } from '../ProviderError';
import type { StationProvider } from '../StationProvider';
import { parseSlfReadings, parseSlfStations, SLF_SOURCE_ID } from './slfParsers';

const DEFAULT_BASE_URL = 'https://measurement-api.slf.ch/public/api/imis';

/** The feed always covers 24 hours, so the adapter needs no `fetchHistory`. */
export function createSlfProvider({ http, logger, environment }: ProviderContext): StationProvider {
  const baseUrl = environment.SLF_URL || DEFAULT_BASE_URL;
  return {
    source: {
      id: SLF_SOURCE_ID,
      name: 'SLF',
      credit: { text: 'WSL Institute for Snow and Avalanche Research SLF', url: 'https://www.slf.ch' },
    },
    // The half-hourly values arrive station by station, over 10 minutes or more.
    pollIntervalMs: 6 * MINUTE_MS,

    fetchStations: async () => parseSlfStations(await http.fetchJson(`${baseUrl}/stations`), logger),

    async fetchFeed({ etag }) {
      const url = `${baseUrl}/measurements`;
      const response = await http.fetchResponse(url, { etag });
      if (response.status === HTTP_NOT_MODIFIED) {
        return null;
      }
      const body: unknown = await response.json().catch((cause: unknown) => {
        throw new ProviderError(`GET ${url} returned invalid JSON`, { cause });
      });
      return { readings: parseSlfReadings(body, logger), etag: response.headers.get('ETag') };
    },
  };
}
