import type { Reading } from './reading';
import { getReadingState } from './readingAge';
import type { StationWithReading } from './station';

/** A station whose latest reading has a mean wind speed. */
export type WindStation = StationWithReading & { reading: Reading & { windKmh: number } };

function hasWind(station: StationWithReading): station is WindStation {
  return station.reading !== null && station.reading.windKmh !== null;
}

/**
 * The stations that report wind and are not hidden, one per location. Of co-located stations the first with a current
 * reading is selected, so a duplicate replaces a station that has stopped reporting.
 */
export function selectWindStations(stations: StationWithReading[], nowMs: number): WindStation[] {
  const isCurrent = (station: WindStation) => getReadingState(station.reading, nowMs) === 'current';
  const stationsByLocationId = new Map<string, WindStation>();
  for (const station of stations) {
    if (!hasWind(station) || getReadingState(station.reading, nowMs) === 'expired') {
      continue;
    }
    const locationId = station.duplicateOfId ?? station.id;
    const selected = stationsByLocationId.get(locationId);
    if (!selected || (!isCurrent(selected) && isCurrent(station))) {
      stationsByLocationId.set(locationId, station);
    }
  }
  return [...stationsByLocationId.values()];
}
