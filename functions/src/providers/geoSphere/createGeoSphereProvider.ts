import { MINUTE_MS, type Station } from '@favonio/domain';
import { DateTime } from 'luxon';

import type { ProviderContext } from '../ProviderContext';
import type { StationProvider } from '../StationProvider';
import {
  GEOSPHERE_PARAMETER_NAMES,
  GEOSPHERE_SOURCE_ID,
  parseGeoSphereReadings,
  parseGeoSphereStations,
} from './geoSphereParsers';

const DEFAULT_BASE_URL = 'https://dataset.api.hub.geosphere.at/v1/station';
const DATASET_ID = 'tawes-v1-10min';

function createQuery(stations: Station[]): string {
  const stationCodes = stations.map((station) => station.id.replace(`${GEOSPHERE_SOURCE_ID}-`, ''));
  return `parameters=${GEOSPHERE_PARAMETER_NAMES.join(',')}&station_ids=${stationCodes.join(',')}`;
}

function formatQueryTime(timeMs: number): string {
  return DateTime.fromMillis(timeMs, { zone: 'utc' }).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function createGeoSphereProvider({ http, clock, logger, environment }: ProviderContext): StationProvider {
  const baseUrl = environment.GEOSPHERE_URL || DEFAULT_BASE_URL;
  const currentUrl = `${baseUrl}/current/${DATASET_ID}`;
  return {
    source: {
      id: GEOSPHERE_SOURCE_ID,
      name: 'GeoSphere Austria',
      credit: { text: 'GeoSphere Austria, CC BY 4.0', url: 'https://data.hub.geosphere.at' },
    },
    // The provider allows 240 requests an hour.
    pollIntervalMs: 2 * MINUTE_MS,

    fetchStations: async () => parseGeoSphereStations(await http.fetchJson(`${currentUrl}/metadata`), logger),

    async fetchFeed({ stations }) {
      const body = await http.fetchJson(`${currentUrl}?${createQuery(stations)}`);
      return { readings: parseGeoSphereReadings(body, logger) };
    },

    async fetchHistory({ stations, startMs }) {
      const period = `start=${formatQueryTime(startMs)}&end=${formatQueryTime(clock.getNowMs())}`;
      const body = await http.fetchJson(`${baseUrl}/historical/${DATASET_ID}?${createQuery(stations)}&${period}`);
      return parseGeoSphereReadings(body, logger);
    },
  };
}
