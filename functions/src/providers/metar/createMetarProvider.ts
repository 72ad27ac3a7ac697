import { HOUR_MS, MINUTE_MS } from '@favonio/domain';

import type { ProviderContext } from '../ProviderContext';
import { STATION_BOUNDS } from '../stationFeeds/stationBounds';
import type { StationProvider } from '../StationProvider';
import { METAR_SOURCE_ID, parseMetarFeed } from './parseMetarFeed';

const DEFAULT_BASE_URL = 'https://aviationweather.gov/api/data';

export function createMetarProvider({ http, clock, logger, environment }: ProviderContext): StationProvider {
  const { south, west, north, east } = STATION_BOUNDS;
  const baseUrl = environment.METAR_URL || DEFAULT_BASE_URL;
  const feedUrl = `${baseUrl}/metar?bbox=${south},${west},${north},${east}&format=json`;
  return {
    source: {
      id: METAR_SOURCE_ID,
      name: 'METAR',
      credit: { text: 'METAR: NOAA Aviation Weather Center', url: 'https://aviationweather.gov' },
    },
    pollIntervalMs: 6 * MINUTE_MS,

    fetchFeed: async () => parseMetarFeed(await http.fetchJson(feedUrl), logger),

    /** A response holds about 400 reports, so it fills a long outage only in part. */
    async fetchHistory({ startMs }) {
      const hourCount = Math.ceil((clock.getNowMs() - startMs) / HOUR_MS);
      return parseMetarFeed(await http.fetchJson(`${feedUrl}&hours=${hourCount}`), logger).readings;
    },
  };
}
