import { TILE_LAYERS, type TileLayer, type TileLayerId } from '@favonio/domain';
import sharp from 'sharp';

import { isNotFoundError } from '../isNotFoundError';
import type { ProviderContext } from '../ProviderContext';
import { ProviderError } from '../ProviderError';
import type { TileProvider } from '../TileProvider';

const DEFAULT_BASE_URL = 'https://wmts.geo.admin.ch/1.0.0';
const HTTP_NO_CONTENT = 204;

const WMTS_LAYER_NAMES: Record<TileLayerId, string> = {
  nationalMap: 'ch.swisstopo.pixelkarte-farbe',
  greyMap: 'ch.swisstopo.pixelkarte-grau',
  gliderChart: 'ch.bazl.segelflugkarte',
  restZones: 'ch.bafu.wrz-wildruhezonen_portal',
  huntingBans: 'ch.bafu.wrz-jagdbanngebiete_select',
};

/** Phones keep tiles for offline use, so an error page sent with HTTP 200 must not reach them. */
async function assertImageFormat(body: Buffer, expectedFormat: TileLayer['format'], url: string): Promise<void> {
  try {
    const { format } = await sharp(body).metadata();
    if (format !== expectedFormat) {
      throw new TypeError(`format is ${format}`);
    }
  } catch (cause) {
    throw new ProviderError(`GET ${url} returned no ${expectedFormat} image`, { cause });
  }
}

export function createSwisstopoProvider({ http, environment }: ProviderContext): TileProvider {
  const baseUrl = environment.SWISSTOPO_WMTS_URL || DEFAULT_BASE_URL;

  async function fetchOptionalBody(url: string): Promise<Buffer | null> {
    try {
      const { status, body } = await http.fetchBytes(url);
      return status === HTTP_NO_CONTENT ? null : body;
    } catch (error) {
      if (isNotFoundError(error)) {
        return null;
      }
      throw error;
    }
  }

  return {
    baseMapCredit: TILE_LAYERS.nationalMap.credit,

    async fetchTile(layerId, { zoom, x, y }) {
      const { format } = TILE_LAYERS[layerId];
      const url = `${baseUrl}/${WMTS_LAYER_NAMES[layerId]}/default/current/3857/${zoom}/${x}/${y}.${format}`;
      const body = await fetchOptionalBody(url);
      if (body !== null) {
        await assertImageFormat(body, format, url);
      }
      return body;
    },
  };
}
