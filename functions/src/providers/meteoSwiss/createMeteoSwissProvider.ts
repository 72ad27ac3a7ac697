import { MINUTE_MS } from '@favonio/domain';

import { HTTP_NOT_MODIFIED } from '../createHttpClient';
import type { ProviderContext } from '../ProviderContext';
import type { StationProvider } from '../StationProvider';
import { METEOSWISS_SOURCE_ID } from './meteoSwissCsv';
import { parseMeteoSwissReadings } from './parseMeteoSwissReadings';
import { parseMeteoSwissStations } from './parseMeteoSwissStations';

const DEFAULT_BASE_URL = 'https://data.geo.admin.ch';

function decodeCsv(body: Buffer): string {
  return new TextDecoder('windows-1252').decode(body);
}

export function createMeteoSwissProvider({ http, logger, environment }: ProviderContext): StationProvider {
  const baseUrl = environment.METEOSWISS_STATIONS_URL || DEFAULT_BASE_URL;
  return {
    source: {
      id: METEOSWISS_SOURCE_ID,
      name: 'MeteoSwiss',
      credit: { text: 'Source: MeteoSwiss', url: 'https://www.meteoswiss.admin.ch' },
    },
    // Values appear about 9 minutes after their measurement, and a pair is stale after 30.
    pollIntervalMs: 2 * MINUTE_MS,

    async fetchStations() {
      const { body } = await http.fetchBytes(`${baseUrl}/ch.meteoschweiz.ogd-smn/ogd-smn_meta_stations.csv`);
      return parseMeteoSwissStations(decodeCsv(body), logger);
    },

    async fetchFeed({ etag }) {
      const response = await http.fetchBytes(`${baseUrl}/ch.meteoschweiz.messwerte-aktuell/VQHA80.csv`, { etag });
      if (response.status === HTTP_NOT_MODIFIED) {
        return null;
      }
      return { readings: parseMeteoSwissReadings(decodeCsv(response.body), logger), etag: response.etag };
    },
  };
}
