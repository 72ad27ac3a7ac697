import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

import { HTTP_NOT_MODIFIED } from '../createHttpClient';
import { isNotFoundError } from '../isNotFoundError';
import type { ProviderContext } from '../ProviderContext';
import { ProviderError } from '../ProviderError';
import type { RadarFile, RadarProvider } from '../RadarProvider';
import { decodeRadarFile } from './decodeRadarFile';
import { parseRadarListing } from './parseRadarListing';
import { reprojectComposite } from './reprojectComposite';

const DEFAULT_BASE_URL = 'https://data.geo.admin.ch';
const COLLECTION_ID = 'ch.meteoschweiz.ogd-radar-precip';

/** There is one STAC item for each UTC day. */
function getItemId(timeMs: number): string {
  return DateTime.fromMillis(timeMs, { zone: 'utc' }).toFormat("yyyyMMdd'-ch'");
}

export function createMeteoSwissRadarProvider({ http, clock, environment }: ProviderContext): RadarProvider {
  const baseUrl = environment.METEOSWISS_RADAR_URL ?? DEFAULT_BASE_URL;
  const cachedListings = new LRUCache<string, { etag: string | null; files: RadarFile[] }>({ max: 2 });

  async function fetchListing(itemId: string): Promise<RadarFile[]> {
    const url = `${baseUrl}/api/stac/v1/collections/${COLLECTION_ID}/items/${itemId}`;
    const cachedListing = cachedListings.get(itemId);
    const response = await http.fetchResponse(url, { etag: cachedListing?.etag });
    if (cachedListing && response.status === HTTP_NOT_MODIFIED) {
      return cachedListing.files;
    }
    const body: unknown = await response.json().catch((cause: unknown) => {
      throw new ProviderError(`GET ${url} returned invalid JSON`, { cause });
    });
    const files = parseRadarListing(body);
    cachedListings.set(itemId, { etag: response.headers.get('ETag'), files });
    return files;
  }

  /** Just after midnight UTC the new day's item does not exist yet. */
  function ignoreMissingItem(error: unknown): RadarFile[] {
    if (isNotFoundError(error)) {
      return [];
    }
    throw error;
  }

  return {
    productName: 'RZC',
    credit: { text: 'Source: MeteoSwiss', url: 'https://www.meteoswiss.admin.ch' },

    async listFiles(startTimeMs) {
      const itemIds = [...new Set([getItemId(startTimeMs), getItemId(clock.getNowMs())])];
      const listings = await Promise.all(itemIds.map((itemId) => fetchListing(itemId).catch(ignoreMissingItem)));
      return listings
        .flat()
        .filter((file) => file.time >= startTimeMs)
        .sort((first, second) => first.time - second.time);
    },

    async fetchScan(file) {
      // The name comes from the listing. Its `href` is not followed, so that requests stay on the configured host.
      const { body } = await http.fetchBytes(`${baseUrl}/${COLLECTION_ID}/${getItemId(file.time)}/${file.name}`);
      return reprojectComposite(await decodeRadarFile(file, body));
    },
  };
}
