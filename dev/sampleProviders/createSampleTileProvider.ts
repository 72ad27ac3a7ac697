import { MINUTE_MS } from '@favonio/domain';

import { createHttpClient } from '@functions/providers/createHttpClient';
import type { TileProvider } from '@functions/providers/TileProvider';

import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

export function createSampleTileProvider({ sampleMapUrl }: SampleContext): TileProvider {
  const http = createHttpClient(fetch, 'Favonio');
  return {
    // The licences of the boundaries and the town names require these credits.
    baseMapCredit: { ...SAMPLE_CREDIT, text: `${SAMPLE_CREDIT.text} · © BFS GEOSTAT, GeoNames` },

    async fetchTile(layerId, { zoom, x, y }) {
      const { body } = await http.fetchBytes(`${sampleMapUrl}/layers/${layerId}/${zoom}/${x}/${y}`, {
        timeoutMs: MINUTE_MS,
      });
      return body;
    },
  };
}
