import { MINUTE_MS } from '@favonio/domain';

import type { ProviderContext } from '../ProviderContext';
import type { StationProvider } from '../StationProvider';
import { OPENWINDMAP_SOURCE_ID, parseOpenWindMapFeed } from './parseOpenWindMapFeed';

const DEFAULT_BASE_URL = 'https://api.pioupiou.fr/v1';

export function createOpenWindMapProvider({ http, logger, environment }: ProviderContext): StationProvider {
  const baseUrl = environment.OPENWINDMAP_URL || DEFAULT_BASE_URL;
  return {
    source: {
      id: OPENWINDMAP_SOURCE_ID,
      name: 'OpenWindMap',
      credit: { text: 'Wind data (c) contributors of the OpenWindMap wind network', url: 'https://openwindmap.org' },
    },
    // The provider allows one request a minute.
    pollIntervalMs: 4 * MINUTE_MS,
    fetchFeed: async () => parseOpenWindMapFeed(await http.fetchJson(`${baseUrl}/live/all`), logger),
  };
}
