import { calculateDistanceM, type Position } from '../geometry';
import type { Station } from '../stations';

const MAX_DISTANCE_M = 15_000;
const MAX_HEIGHT_DIFFERENCE_M = 700;

/** 100 m of height count as 1.5 km of distance: a valley station says little about a take-off. */
const HEIGHT_WEIGHT = 15;

/** The stations whose wind can stand for the site's, the best first. A station of unknown altitude never can. */
export function rankRepresentativeStations<Candidate extends Station>(
  site: Position & { altitudeM: number },
  stations: Candidate[],
): Candidate[] {
  const getHeightDifferenceM = (station: Station) => Math.abs((station.altitudeM ?? Infinity) - site.altitudeM);
  const getWeightedDistanceM = (station: Station) =>
    calculateDistanceM(site, station) + getHeightDifferenceM(station) * HEIGHT_WEIGHT;

  return stations
    .filter((station) => getHeightDifferenceM(station) <= MAX_HEIGHT_DIFFERENCE_M)
    .filter((station) => calculateDistanceM(site, station) <= MAX_DISTANCE_M)
    .sort((first, second) => getWeightedDistanceM(first) - getWeightedDistanceM(second));
}
