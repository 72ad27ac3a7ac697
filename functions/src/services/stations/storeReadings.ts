import { isDeepStrictEqual } from 'node:util';

import {
  mergeReadings,
  MINUTE_MS,
  READING_HISTORY_DURATION_MS,
  selectReadingsSince,
  type Reading,
  type StationWithReading,
} from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import { readStationHistories, writeStationHistories } from '../../repositories/stations/stationHistoryRepository';

/** Keeps a commit far below Firestore's 10 MiB request limit. */
const STATIONS_PER_BATCH = 100;
const MAX_WIND_DELAY_MS = 10 * MINUTE_MS;

type ReadingsByStationId = Map<string, Reading[]>;

/** A station's wind can arrive one step after its other values. The reading with wind then stays the latest. */
function selectLatestReading(readings: Reading[]): Reading | null {
  const newest = readings.at(-1);
  if (!newest) {
    return null;
  }
  const recentReadings = selectReadingsSince(readings, newest.time - MAX_WIND_DELAY_MS);
  return recentReadings.findLast((reading) => reading.windKmh !== null) ?? newest;
}

function isUpdate(reading: Reading, latest: Reading | null): boolean {
  return latest === null || (reading.time >= latest.time && !isDeepStrictEqual(reading, latest));
}

async function extendHistories(
  { firestore, clock }: ServiceContext,
  stations: StationWithReading[],
  readingsByStationId: ReadingsByStationId,
): Promise<void> {
  const startMs = clock.getNowMs() - READING_HISTORY_DURATION_MS;
  const storedHistories = await readStationHistories(firestore, stations);
  const changedHistories = stations.flatMap((station) => {
    const storedReadings = storedHistories.get(station.id) ?? [];
    const mergedReadings = mergeReadings(storedReadings, readingsByStationId.get(station.id) ?? []);
    const readings = selectReadingsSince(mergedReadings, startMs);
    return isDeepStrictEqual(readings, storedReadings) ? [] : { station, readings };
  });
  await writeStationHistories(firestore, changedHistories);
}

/** Extends the history of each station that has an update, and returns all stations with their latest readings. */
export async function storeReadings(
  context: ServiceContext,
  stations: StationWithReading[],
  readingsByStationId: ReadingsByStationId,
): Promise<StationWithReading[]> {
  const updatedStations = stations.filter((station) =>
    readingsByStationId.get(station.id)?.some((reading) => isUpdate(reading, station.reading)),
  );
  for (let startIndex = 0; startIndex < updatedStations.length; startIndex += STATIONS_PER_BATCH) {
    const batch = updatedStations.slice(startIndex, startIndex + STATIONS_PER_BATCH);
    await extendHistories(context, batch, readingsByStationId);
  }
  return stations.map((station) => {
    const candidates = mergeReadings(
      station.reading ? [station.reading] : [],
      readingsByStationId.get(station.id) ?? [],
    );
    return { ...station, reading: selectLatestReading(candidates) };
  });
}
