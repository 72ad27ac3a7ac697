import { calculateDistanceM, type Position } from '../geometry';
import { findNearestPosition, isInsideRings, type Coordinate } from './coordinates';

/** SWISS_OUTLINE deviates from the national border by less than this. */
const OUTLINE_TOLERANCE_M = 5000;

// prettier-ignore
const SWISS_OUTLINE: Coordinate[] = [
  // Basel to Lake Constance
  [7.59, 47.59], [7.68, 47.56], [7.83, 47.58], [8.06, 47.56], [8.22, 47.62], [8.42, 47.57], [8.58, 47.6],
  [8.62, 47.66], [8.41, 47.67], [8.57, 47.8], [8.72, 47.75], [8.69, 47.7], [8.81, 47.72], [8.89, 47.66],
  [9.17, 47.66], [9.56, 47.53],
  // Rhine valley and Grisons
  [9.67, 47.39], [9.53, 47.27], [9.48, 47.06], [9.68, 47.06], [9.88, 47.01], [9.88, 46.94], [10.11, 46.84],
  [10.23, 46.87], [10.39, 47.0], [10.49, 46.93], [10.39, 46.67], [10.49, 46.61], [10.45, 46.53], [10.25, 46.57],
  [10.22, 46.63], [10.09, 46.59], [10.04, 46.45], [10.16, 46.41], [10.11, 46.34], [10.17, 46.25], [10.06, 46.22],
  [9.95, 46.38], [9.73, 46.35], [9.7, 46.29], [9.55, 46.3], [9.46, 46.38], [9.45, 46.5], [9.28, 46.5],
  // Ticino
  [9.25, 46.43], [9.3, 46.33], [9.19, 46.17], [9.07, 46.11], [9.0, 45.96], [9.09, 45.9], [9.02, 45.82],
  [8.91, 45.83], [8.89, 45.94], [8.79, 45.99], [8.85, 46.07], [8.61, 46.12], [8.44, 46.26], [8.45, 46.46],
  // Valais
  [8.3, 46.41], [8.24, 46.34], [8.08, 46.26], [8.16, 46.17], [8.03, 46.09], [8.0, 46.0], [7.87, 45.92],
  [7.56, 45.98], [7.19, 45.86], [7.09, 45.87], [6.94, 46.06], [6.88, 46.05], [6.89, 46.12], [6.79, 46.14],
  [6.86, 46.28], [6.78, 46.35], [6.81, 46.43],
  // Lake Geneva
  [6.52, 46.46], [6.25, 46.36], [6.23, 46.3], [6.31, 46.25], [6.13, 46.14], [5.96, 46.13], [5.97, 46.21],
  [6.11, 46.25], [6.16, 46.37], [6.06, 46.42],
  // Jura
  [6.13, 46.59], [6.44, 46.77], [6.44, 46.93], [6.7, 47.04], [6.71, 47.09], [6.95, 47.24], [7.05, 47.35],
  [6.88, 47.36], [7.0, 47.5], [7.19, 47.49], [7.25, 47.42], [7.42, 47.45], [7.59, 47.59],
];

/** Airspace, obstacles and protected areas are complete only inside Switzerland. `border` can be on either side. */
export type GeodataCoverage = 'inside' | 'border' | 'outside';

export function findCoverage(position: Position): GeodataCoverage {
  if (calculateDistanceM(position, findNearestPosition(position, SWISS_OUTLINE)) <= OUTLINE_TOLERANCE_M) {
    return 'border';
  }
  return isInsideRings(position, [SWISS_OUTLINE]) ? 'inside' : 'outside';
}
