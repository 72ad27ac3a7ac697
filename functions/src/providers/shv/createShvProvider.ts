import type { ZoneDatasetId } from '@favonio/domain';

import type { AirspaceProvider } from '../AirspaceProvider';
import type { ProviderContext } from '../ProviderContext';
import { parseShvAirspaces } from './parseShvAirspaces';

const DEFAULT_API_URL = 'https://airspace.shv-fsvl.ch/api/v2';

const PATH_BY_DATASET: Record<ZoneDatasetId, string> = {
  airspaces: '/geojson/airspaces',
  'wildlife-zones': '/geojson/wildlife',
};

export function createShvProvider({ http, logger, environment }: ProviderContext): AirspaceProvider {
  const apiUrl = environment.SHV_API_URL ?? DEFAULT_API_URL;
  return {
    credit: { text: '© SHV/FSVL', url: 'https://airspace.shv-fsvl.ch' },

    async fetchZones(datasetId) {
      const featureCollection = await http.fetchJson(apiUrl + PATH_BY_DATASET[datasetId]);
      const causes: string[] = [];
      const zones = parseShvAirspaces(featureCollection, (cause) => causes.push(cause));
      if (causes.length > 0) {
        logger.warn('Skipped invalid SHV features', { datasetId, causes });
      }
      return { zones, skippedCount: causes.length };
    },
  };
}
