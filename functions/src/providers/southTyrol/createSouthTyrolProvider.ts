import { MINUTE_MS } from '@favonio/domain';

import type { ProviderContext } from '../ProviderContext';
import type { StationProvider } from '../StationProvider';
import { parseSouthTyrolReadings, parseSouthTyrolStations, SOUTH_TYROL_SOURCE_ID } from './southTyrolParsers';

const DEFAULT_BASE_URL = 'https://geoservices.buergernetz.bz.it/services/meteo/v1';

export function createSouthTyrolProvider({ http, logger, environment }: ProviderContext): StationProvider {
  const baseUrl = environment.SOUTH_TYROL_URL || DEFAULT_BASE_URL;
  return {
    source: {
      id: SOUTH_TYROL_SOURCE_ID,
      name: 'Südtirol',
      credit: { text: 'Autonome Provinz Bozen – Südtirol', url: null },
    },
    pollIntervalMs: 4 * MINUTE_MS,
    fetchStations: async () => parseSouthTyrolStations(await http.fetchJson(`${baseUrl}/stations`), logger),
    fetchFeed: async () => ({ readings: parseSouthTyrolReadings(await http.fetchJson(`${baseUrl}/sensors`), logger) }),
  };
}
