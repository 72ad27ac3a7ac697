import { z } from 'zod';

import { findNearestPosition, isInsideRings, type Coordinate, type Rings } from '../airspace';
import { calculateBearingDeg, calculateDistanceM, type Position } from '../geometry';

/** A long press lists the obstacles and protected areas within this distance. */
export const HAZARD_RADIUS_M = 300;

/** From the queried position to the nearest point of a hazard. `bearingDeg` is null inside an area. */
export const proximitySchema = z.object({ distanceM: z.number().nonnegative(), bearingDeg: z.number().nullable() });
export type Proximity = z.infer<typeof proximitySchema>;

export function compareByProximity(first: Proximity, second: Proximity): number {
  return first.distanceM - second.distanceM;
}

/** The hazards within HAZARD_RADIUS_M, nearest first. */
export function selectNearbyHazards<Hazard extends Proximity>(hazards: Hazard[]): Hazard[] {
  return hazards.filter(({ distanceM }) => distanceM <= HAZARD_RADIUS_M).sort(compareByProximity);
}

export function calculatePathProximity(position: Position, path: Coordinate[]): Proximity {
  const nearest = findNearestPosition(position, path);
  return { distanceM: calculateDistanceM(position, nearest), bearingDeg: calculateBearingDeg(position, nearest) };
}

/** `polygons` must not be empty. */
export function calculateAreaProximity(position: Position, polygons: Rings[]): Proximity {
  if (polygons.some((rings) => isInsideRings(position, rings))) {
    return { distanceM: 0, bearingDeg: null };
  }
  return polygons
    .flat()
    .map((ring) => calculatePathProximity(position, ring))
    .reduce((nearest, proximity) => (proximity.distanceM < nearest.distanceM ? proximity : nearest));
}
