import { TILE_LAYERS } from '@favonio/domain';

import type { ProtectedAreaProvider } from '../ProtectedAreaProvider';
import type { ProviderContext } from '../ProviderContext';
import { BAFU_LAYER_IDS, parseBafuAreas } from './parseBafuAreas';

const DEFAULT_API_URL = 'https://api3.geo.admin.ch/rest/services';
const MAX_RESULT_COUNT = 200;

export function createBafuProvider({ http, environment }: ProviderContext): ProtectedAreaProvider {
  const apiUrl = environment.GEOADMIN_API_URL ?? DEFAULT_API_URL;
  return {
    credit: TILE_LAYERS.restZones.credit,

    async fetchAreas({ west, south, east, north }) {
      const query = new URLSearchParams({
        layers: `all:${Object.values(BAFU_LAYER_IDS).join(',')}`,
        geometryType: 'esriGeometryEnvelope',
        geometry: [west, south, east, north].map((angleDeg) => angleDeg.toFixed(5)).join(','),
        sr: '4326',
        tolerance: '0',
        geometryFormat: 'geojson',
        limit: String(MAX_RESULT_COUNT),
      });
      return parseBafuAreas(await http.fetchJson(`${apiUrl}/ech/MapServer/identify?${query}`));
    },
  };
}
