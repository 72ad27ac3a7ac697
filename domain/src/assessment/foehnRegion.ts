import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import type { Polygon } from 'geojson';

import type { Position } from '../geometry';

type LonLat = [number, number];

export type FoehnRegion = 'northAlps' | 'southAlps' | 'outsideAlps';

/** Within this distance of the main ridge, both Föhn directions count. */
const MAIN_RIDGE_ZONE_KM = 15;
/** A longitude difference that exceeds the zone, for skipping distant ridge segments. */
const MAIN_RIDGE_ZONE_DEG = 0.25;

/** Coarse, west to east: Mont Cenis, Mont Blanc, Monte Rosa, Simplon, Gotthard, Splügen, Bernina, Reschen, Brenner. */
// prettier-ignore
const MAIN_RIDGE: LonLat[] = [
  [6.9, 45.2], [6.87, 45.83], [7.17, 45.87], [7.66, 45.98], [7.87, 45.94], [8.03, 46.25], [8.39, 46.48], [8.57, 46.56],
  [8.8, 46.56], [9.33, 46.51], [9.69, 46.4], [10.03, 46.41], [10.51, 46.84], [11.51, 47],
];

/** The foot of the Prealps, east to west: Bregenz, St. Gallen, Zug, Luzern, Thun, Bulle, Vevey, Annecy, Grenoble. */
// prettier-ignore
const NORTHERN_EDGE: LonLat[] = [
  [11.51, 47.8], [9.75, 47.55], [9.4, 47.45], [8.85, 47.25], [8.52, 47.18], [8.25, 47.08], [7.85, 46.95], [7.58, 46.82],
  [7.3, 46.8], [7, 46.66], [6.8, 46.5], [6.3, 46.28], [6, 45.95], [5.6, 45.2], [6.9, 45.2],
];

/** The edge of the Po plain, east to west. */
// prettier-ignore
const SOUTHERN_EDGE: LonLat[] = [[11.51, 45.5], [8.1, 45.5], [7.5, 45.2], [6.9, 45.2]];

const NORTH_ALPS: Polygon = { type: 'Polygon', coordinates: [[...MAIN_RIDGE, ...NORTHERN_EDGE]] };
const SOUTH_ALPS: Polygon = { type: 'Polygon', coordinates: [[...MAIN_RIDGE, ...SOUTHERN_EDGE]] };

const alpineRuler = new CheapRuler(46.4, 'kilometers');

export function findFoehnRegion({ lat, lon }: Position): FoehnRegion {
  if (booleanPointInPolygon([lon, lat], NORTH_ALPS)) {
    return 'northAlps';
  }
  return booleanPointInPolygon([lon, lat], SOUTH_ALPS) ? 'southAlps' : 'outsideAlps';
}

export function isNearMainRidge({ lat, lon }: Position): boolean {
  return MAIN_RIDGE.some((end, index) => {
    const start = MAIN_RIDGE[index - 1] ?? end;
    const isInLongitudeRange = lon >= start[0] - MAIN_RIDGE_ZONE_DEG && lon <= end[0] + MAIN_RIDGE_ZONE_DEG;
    return isInLongitudeRange && alpineRuler.pointToSegmentDistance([lon, lat], start, end) <= MAIN_RIDGE_ZONE_KM;
  });
}
