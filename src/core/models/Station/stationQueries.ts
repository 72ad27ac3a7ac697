import {
  MINUTE_MS,
  readingTableSchema,
  stationsResponseSchema,
  type ReadingTable,
  type StationNetwork,
} from '@favonio/domain';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';

/** The catalog and the latest readings share one entry, because the rows are meaningless beside another catalog. */
export const stationsQuery: CachedQuery<StationNetwork> = {
  key: ['stations'],
  // Favourites need the station names, however old the readings are.
  retention: 'permanent',
  refreshIntervalMs: MINUTE_MS,

  async loadValue({ api }, previous) {
    const path = previous ? `/stations?catalogVersion=${previous.value.catalog.version}` : '/stations';
    const result = await api.fetchJson(path, previous?.syncToken);
    if (result.isModified) {
      const { catalog = previous?.value.catalog, latestReadings } = stationsResponseSchema.parse(result.body);
      if (catalog?.stations.length !== latestReadings.rows.length) {
        throw new Error(`GET ${path} returned ${latestReadings.rows.length} rows that do not match the catalog`);
      }
      return { value: { catalog, latestReadings }, syncToken: result.etag };
    }
    if (!previous) {
      throw new Error(`GET ${path} returned HTTP 304, but no catalog is stored`);
    }
    return previous;
  },
};

export function createStationHistoryQuery(stationId: string): CachedQuery<ReadingTable> {
  return createApiQuery({
    path: `/stations/${encodeURIComponent(stationId)}/history`,
    schema: readingTableSchema,
    retention: 'weather',
    refreshIntervalMs: 5 * MINUTE_MS,
  });
}
