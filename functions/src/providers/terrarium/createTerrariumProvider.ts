import type { ProviderContext } from '../ProviderContext';
import type { TerrainProvider } from '../TerrainProvider';
import { parseTerrariumTile } from './parseTerrariumTile';

const DEFAULT_TILES_URL = 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium';

export function createTerrariumProvider({
  http,
  environment,
}: Pick<ProviderContext, 'http' | 'environment'>): TerrainProvider {
  const tilesUrl = environment.TERRARIUM_URL ?? DEFAULT_TILES_URL;
  return {
    version: 'terrarium-1',
    credit: {
      text: 'EU-DEM (Copernicus), SRTM (USGS), DGM Österreich',
      url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
    },

    async fetchHeights({ zoom, x, y }) {
      const { body } = await http.fetchBytes(`${tilesUrl}/${zoom}/${x}/${y}.png`);
      return parseTerrariumTile(body);
    },
  };
}
