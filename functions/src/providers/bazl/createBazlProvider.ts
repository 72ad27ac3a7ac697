import { MINUTE_MS, type Obstacle } from '@favonio/domain';

import type { Logger } from '../../Logger';
import { HTTP_NOT_MODIFIED } from '../createHttpClient';
import type { ObstacleProvider } from '../ObstacleProvider';
import type { ProviderContext } from '../ProviderContext';
import { ProviderError } from '../ProviderError';
import { parseBazlObstacles } from './parseBazlObstacles';
import { readKmlPlacemarks } from './readKmlPlacemarks';
import { readKmzDocument } from './readKmzDocument';

const DEFAULT_ARCHIVE_URL =
  'https://data.geo.admin.ch/ch.bazl.luftfahrthindernis/luftfahrthindernis/luftfahrthindernis_4326.kmz';
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

async function* readObstacles(archive: Buffer, logger: Logger): AsyncGenerator<Obstacle> {
  let skippedCount = 0;
  try {
    for await (const placemark of readKmlPlacemarks(readKmzDocument(archive))) {
      const obstacles = parseBazlObstacles(placemark);
      if (obstacles.length === 0) {
        skippedCount += 1;
      }
      yield* obstacles;
    }
  } catch (cause) {
    throw new ProviderError('The BAZL archive is damaged', { cause });
  }
  if (skippedCount > 0) {
    logger.warn('Skipped BAZL placemarks without valid coordinates', { skippedCount });
  }
}

export function createBazlProvider({ http, logger, environment }: ProviderContext): ObstacleProvider {
  const archiveUrl = environment.BAZL_OBSTACLES_URL ?? DEFAULT_ARCHIVE_URL;
  return {
    credit: { text: '© BAZL', url: 'https://www.bazl.admin.ch' },

    async fetchRegister(etag) {
      // A ZIP file's directory is at its end, so the archive is buffered. The KML, about 20 times larger, is streamed.
      const response = await http.fetchBytes(archiveUrl, { etag, timeoutMs: DOWNLOAD_TIMEOUT_MS });
      if (response.status === HTTP_NOT_MODIFIED) {
        return null;
      }
      return { etag: response.etag, obstacles: readObstacles(response.body, logger) };
    },
  };
}
