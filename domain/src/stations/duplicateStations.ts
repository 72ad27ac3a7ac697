import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';

import { calculateDistanceM } from '../geometry';
import type { Station } from './station';

const SAME_POSITION_DISTANCE_M = 100;
/** Two networks publish one airfield's station at positions up to a runway's length apart. */
const SAME_AIRFIELD_DISTANCE_M = 1500;
const SAME_AIRFIELD_ALTITUDE_DIFFERENCE_M = 20;

function isColocated(first: Station, second: Station): boolean {
  const distanceM = calculateDistanceM(first, second);
  if (distanceM <= SAME_POSITION_DISTANCE_M) {
    return true;
  }
  if (first.source === second.source || first.altitudeM === null || second.altitudeM === null) {
    return false;
  }
  const altitudeDifferenceM = Math.abs(first.altitudeM - second.altitudeM);
  return distanceM <= SAME_AIRFIELD_DISTANCE_M && altitudeDifferenceM <= SAME_AIRFIELD_ALTITUDE_DIFFERENCE_M;
}

function createStationIndex(stations: Station[]): Flatbush {
  const index = new Flatbush(stations.length);
  for (const { lon, lat } of stations) {
    index.add(lon, lat);
  }
  index.finish();
  return index;
}

/** Sets `duplicateOfId` on each station that is co-located with an earlier one. Keeps the order. */
export function markDuplicateStations(stations: Station[]): Station[] {
  if (stations.length === 0) {
    return [];
  }
  const index = createStationIndex(stations);
  const markedStations: Station[] = [];
  for (const station of stations) {
    const ruler = new CheapRuler(station.lat, 'meters');
    const [west, south, east, north] = ruler.bufferPoint([station.lon, station.lat], SAME_AIRFIELD_DISTANCE_M);
    const original = index
      .search(west, south, east, north)
      .flatMap((stationIndex) => markedStations[stationIndex] ?? [])
      .find((earlier) => earlier.duplicateOfId === undefined && isColocated(earlier, station));
    markedStations.push(original ? { ...station, duplicateOfId: original.id } : station);
  }
  return markedStations;
}
