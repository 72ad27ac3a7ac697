import type { Position } from '../geometry';
import { findNearestStations, type StationWithReading } from '../stations';

const MIN_CREST_ALTITUDE_M = 2200;
const MAX_CREST_DISTANCE_M = 50_000;

/** The high wind station nearest to a pair's midpoint, which shows the flow across the ridge. */
export function findCrestStation(
  stations: StationWithReading[],
  midpoint: Position,
  nowMs: number,
): StationWithReading | null {
  const highStations = stations.filter(({ altitudeM }) => altitudeM !== null && altitudeM >= MIN_CREST_ALTITUDE_M);
  const [nearest] = findNearestStations(highStations, midpoint, nowMs, 1);
  return nearest && nearest.distanceM <= MAX_CREST_DISTANCE_M ? nearest.station : null;
}
