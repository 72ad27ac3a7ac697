import { calculateDistanceM, RADIANS_PER_DEGREE, type Position } from '../geometry';
import { getReadingState } from './readingAge';
import type { Station, StationWithReading } from './station';
import { selectWindStations, type WindStation } from './windStations';

const NEAREST_STATION_COUNT = 3;
const MAX_QNH_DISTANCE_M = 100_000;

export interface NearbyStation {
  station: WindStation;
  distanceM: number;
}

export interface NearestQnh {
  qnhHpa: number;
  station: Station;
}

/** Nearest first. One pass with a short ranking, because sorting all candidates exceeds a frame on Hermes. */
function selectNearest<Candidate extends Position>(candidates: Candidate[], origin: Position, count: number) {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let ranking: { candidate: Candidate; squaredDistance: number }[] = [];
  for (const candidate of candidates) {
    const squaredDistance = (candidate.lat - origin.lat) ** 2 + ((candidate.lon - origin.lon) * lonScale) ** 2;
    if (squaredDistance < (ranking[count - 1]?.squaredDistance ?? Infinity)) {
      ranking = [...ranking, { candidate, squaredDistance }]
        .sort((first, second) => first.squaredDistance - second.squaredDistance)
        .slice(0, count);
    }
  }
  return ranking.map(({ candidate }) => candidate);
}

/** The nearest stations that report wind and are not hidden, nearest first. Their readings can be stale. */
export function findNearestStations(
  stations: StationWithReading[],
  position: Position,
  nowMs: number,
  count = NEAREST_STATION_COUNT,
): NearbyStation[] {
  return selectNearest(selectWindStations(stations, nowMs), position, count).map((station) => ({
    station,
    distanceM: calculateDistanceM(position, station),
  }));
}

/** Null if no station within MAX_QNH_DISTANCE_M has a current QNH. */
export function findNearestQnh(stations: StationWithReading[], position: Position, nowMs: number): NearestQnh | null {
  const candidates = stations.filter(({ reading }) => reading?.qnhHpa && getReadingState(reading, nowMs) === 'current');
  const [station] = selectNearest(candidates, position, 1);
  if (!station?.reading?.qnhHpa || calculateDistanceM(position, station) > MAX_QNH_DISTANCE_M) {
    return null;
  }
  return { qnhHpa: station.reading.qnhHpa, station };
}
