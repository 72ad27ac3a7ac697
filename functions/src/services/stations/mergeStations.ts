import { DAY_MS, getReadingAgeMs, type Station, type StationWithReading } from '@favonio/domain';

const UNLISTED_STATION_RETENTION_MS = 180 * DAY_MS;

/**
 * The listed stations with their stored readings, ordered by id. A station that the source no longer lists is retained,
 * so a favourite that is switched off for the winter still shows "last seen".
 */
export function mergeStations(
  storedStations: StationWithReading[],
  listedStations: Station[],
  nowMs: number,
): StationWithReading[] {
  const retainedStations = storedStations.filter(
    ({ reading }) => reading !== null && getReadingAgeMs(reading, nowMs) < UNLISTED_STATION_RETENTION_MS,
  );
  const stationsById = new Map(retainedStations.map((station) => [station.id, station]));
  for (const station of listedStations) {
    stationsById.set(station.id, { ...station, reading: stationsById.get(station.id)?.reading ?? null });
  }
  return [...stationsById.values()].sort((first, second) => first.id.localeCompare(second.id, 'en'));
}
