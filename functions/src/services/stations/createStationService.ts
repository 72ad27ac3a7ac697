import { hash } from 'node:crypto';

import {
  encodeReadingTable,
  markDuplicateStations,
  MINUTE_MS,
  SECOND_MS,
  type ReadingTable,
  type StationsResponse,
} from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { readSourceSnapshots, type SourceSnapshot } from '../../repositories/stations/sourceSnapshotRepository';
import { readStationHistory } from '../../repositories/stations/stationHistoryRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

const NETWORK_TIME_TO_LIVE_MS = 30 * SECOND_MS;
const HISTORY_TIME_TO_LIVE_MS = 2 * MINUTE_MS;
const MAX_CACHED_HISTORY_COUNT = 1000;
const CATALOG_VERSION_LENGTH = 16;

interface NetworkResponses {
  withCatalog: Required<StationsResponse>;
  withoutCatalog: StationsResponse;
}

interface StationService {
  /** Includes the catalog unless the client already has its current version. */
  getStations(clientCatalogVersion: string | undefined): Promise<StationsResponse>;
  getHistory(stationId: string): Promise<ReadingTable>;
}

function createNetworkResponses(snapshots: SourceSnapshot[]): NetworkResponses {
  // Station lists include entries that never report weather, such as river gauges.
  const reportingStations = snapshots.flatMap(({ stations }) => stations).filter(({ reading }) => reading !== null);
  if (reportingStations.length === 0) {
    throw new ServiceError('unavailable', 'No station reading has been ingested yet');
  }
  const sources = snapshots.map((snapshot) => snapshot.source);
  const stations = markDuplicateStations(reportingStations.map(({ reading, ...station }) => station));
  const version = hash('sha1', JSON.stringify([sources, stations])).slice(0, CATALOG_VERSION_LENGTH);
  const latestReadings = encodeReadingTable(reportingStations.map((station) => station.reading));
  return {
    withCatalog: { catalog: { version, sources, stations }, latestReadings },
    withoutCatalog: { latestReadings },
  };
}

/** Serves stored readings. It has no access to a provider, so client requests cannot cause provider requests. */
export function createStationService({ firestore, clock }: ServiceContext): StationService {
  const networkCache = createMemoryCache<NetworkResponses>({
    clock,
    timeToLiveMs: NETWORK_TIME_TO_LIVE_MS,
    maxEntryCount: 1,
  });
  const historyCache = createMemoryCache<ReadingTable>({
    clock,
    timeToLiveMs: HISTORY_TIME_TO_LIVE_MS,
    maxEntryCount: MAX_CACHED_HISTORY_COUNT,
  });

  function loadNetwork(): Promise<NetworkResponses> {
    return networkCache.getOrLoad('network', async () => createNetworkResponses(await readSourceSnapshots(firestore)));
  }

  return {
    async getStations(clientCatalogVersion) {
      const { withCatalog, withoutCatalog } = await loadNetwork();
      return clientCatalogVersion === withCatalog.catalog.version ? withoutCatalog : withCatalog;
    },

    async getHistory(stationId) {
      const { catalog } = (await loadNetwork()).withCatalog;
      if (!catalog.stations.some((station) => station.id === stationId)) {
        throw new ServiceError('notFound', `No station has the id ${stationId}`);
      }
      return historyCache.getOrLoad(stationId, async () =>
        encodeReadingTable(await readStationHistory(firestore, stationId)),
      );
    },
  };
}
