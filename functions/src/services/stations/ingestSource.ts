import {
  DAY_MS,
  findNewestTimeMs,
  HOUR_MS,
  READING_HISTORY_DURATION_MS,
  type Reading,
  type Station,
} from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import { ProviderError } from '../../providers/ProviderError';
import type { StationProvider } from '../../providers/StationProvider';
import {
  isSameSnapshot,
  readSourceSnapshot,
  writeSourceSnapshot,
  type SourceSnapshot,
} from '../../repositories/stations/sourceSnapshotRepository';
import { groupReadings } from './groupReadings';
import { mergeStations } from './mergeStations';
import { storeReadings } from './storeReadings';

/** The longest regular step between two readings of any source. */
const MAX_REGULAR_STEP_MS = HOUR_MS;

interface Ingestion extends ServiceContext {
  provider: StationProvider;
  stored: SourceSnapshot | null;
}

interface StationList {
  stations: Station[];
  fetchedAtMs: number;
}

/** Refreshes the list once a day. If that fails, the stored list stays in use so that readings keep arriving. */
async function loadStationList({ provider, stored, clock, logger }: Ingestion): Promise<StationList> {
  const listedIds = new Set(stored?.listedStationIds);
  const storedList = {
    stations: stored?.stations.filter((station) => listedIds.has(station.id)) ?? [],
    fetchedAtMs: stored?.stationsFetchedAtMs ?? 0,
  };
  if (!provider.fetchStations || clock.getNowMs() - storedList.fetchedAtMs < DAY_MS) {
    return storedList;
  }
  try {
    return { stations: await provider.fetchStations(), fetchedAtMs: clock.getNowMs() };
  } catch (error) {
    if (!stored) {
      throw error;
    }
    logger.warn('Station list refresh failed', { sourceId: provider.source.id, cause: describeError(error) });
    return storedList;
  }
}

/** The readings between the stored ones and the feed's. A failure leaves that gap open. */
async function fetchMissedReadings(ingestion: Ingestion, stations: Station[], feedReadings: Reading[]) {
  const { provider, stored, clock, logger } = ingestion;
  const newestStoredMs = findNewestTimeMs(stored?.stations.map((station) => station.reading) ?? []);
  const startMs = Math.max(newestStoredMs, clock.getNowMs() - READING_HISTORY_DURATION_MS);
  const endMs = Math.min(findNewestTimeMs(feedReadings), clock.getNowMs());
  if (!provider.fetchHistory || endMs - startMs <= MAX_REGULAR_STEP_MS) {
    return [];
  }
  try {
    return await provider.fetchHistory({ stations, startMs });
  } catch (error) {
    logger.warn('Station history backfill failed', { sourceId: provider.source.id, cause: describeError(error) });
    return [];
  }
}

/** Polls one source and stores what changed. If it rejects, the stored snapshot is untouched. */
export async function ingestSource(
  context: ServiceContext,
  provider: StationProvider,
  sortIndex: number,
): Promise<void> {
  const { source } = provider;
  const stored = await readSourceSnapshot(context.firestore, source.id);
  const ingestion = { ...context, provider, stored };

  const stationList = await loadStationList(ingestion);
  // A new station list is stored only with a feed, so that request is unconditional.
  const etag = stationList.fetchedAtMs === stored?.stationsFetchedAtMs ? stored.etag : null;
  const feed = await provider.fetchFeed({ stations: stationList.stations, etag });
  if (feed === null) {
    return;
  }
  if (feed.readings.length === 0) {
    throw new ProviderError(`The feed of source ${source.id} has no readings`);
  }

  const listedStations = feed.stations ?? stationList.stations;
  const stations = mergeStations(stored?.stations ?? [], listedStations, context.clock.getNowMs());
  const missedReadings = await fetchMissedReadings(ingestion, listedStations, feed.readings);
  const readingsByStationId = groupReadings(context, stations, [...missedReadings, ...feed.readings]);
  const snapshot = {
    source,
    sortIndex,
    stations: await storeReadings(context, stations, readingsByStationId),
    listedStationIds: listedStations.map((station) => station.id).sort(),
    stationsFetchedAtMs: stationList.fetchedAtMs,
    etag: feed.etag ?? null,
  };
  // Written after the histories: if those fail, the next poll sees the same updates again.
  if (!stored || !isSameSnapshot(snapshot, stored)) {
    await writeSourceSnapshot(context.firestore, snapshot);
  }
}
