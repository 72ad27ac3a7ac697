import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

import { roundToDecimals } from '../common';
import { positionSchema, type Bounds, type Position } from '../geometry';

/** Five decimals resolve about one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Longitude first, as in GeoJSON. */
export const coordinateSchema = z.tuple([positionSchema.shape.lon, positionSchema.shape.lat]);
export type Coordinate = z.infer<typeof coordinateSchema>;

function isRingClosed(ring: Coordinate[]): boolean {
  return ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];
}

/** The outer ring of a polygon, followed by its holes. */
export const ringsSchema = z
  .array(z.array(coordinateSchema).min(4).refine(isRingClosed, 'A ring must end with its first coordinate'))
  .min(1);
export type Rings = z.infer<typeof ringsSchema>;

export function createRoundedCoordinate(lon: number, lat: number): Coordinate {
  return [roundToDecimals(lon, COORDINATE_DECIMAL_COUNT), roundToDecimals(lat, COORDINATE_DECIMAL_COUNT)];
}

export function isInsideRings({ lat, lon }: Position, rings: Rings): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: rings });
}

export function calculateCoordinateBounds(coordinates: Coordinate[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const coordinate of coordinates) {
    bounds.west = Math.min(bounds.west, coordinate[0]);
    bounds.east = Math.max(bounds.east, coordinate[0]);
    bounds.south = Math.min(bounds.south, coordinate[1]);
    bounds.north = Math.max(bounds.north, coordinate[1]);
  }
  return bounds;
}

export function createBoundsAround({ lat, lon }: Position, radiusM: number): Bounds {
  const [west, south, east, north] = new CheapRuler(lat, 'meters').bufferPoint([lon, lat], radiusM);
  return { west, south, east, north };
}

/** The point of `path` that is nearest to `position`. A path may consist of one coordinate. */
export function findNearestPosition(position: Position, path: Coordinate[]): Position {
  const { point } = new CheapRuler(position.lat, 'meters').pointOnLine(path, [position.lon, position.lat]);
  return { lon: point[0], lat: point[1] };
}
