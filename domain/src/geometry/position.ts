import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

import { normaliseAngleDeg } from './compass';

/** WGS 84, in degrees. */
export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Switzerland with its border areas. */
export const COUNTRY_BOUNDS: Bounds = { west: 5.8, south: 45.5, east: 10.6, north: 48 };

export function isInsideBounds({ lat, lon }: Position, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

/** A flat-earth approximation, within 0.1 % up to 500 km. */
function createRuler(origin: Position, destination: Position): CheapRuler {
  return new CheapRuler((origin.lat + destination.lat) / 2, 'meters');
}

export function calculateDistanceM(origin: Position, destination: Position): number {
  return createRuler(origin, destination).distance([origin.lon, origin.lat], [destination.lon, destination.lat]);
}

/** Clockwise from north, in [0, 360). */
export function calculateBearingDeg(origin: Position, destination: Position): number {
  const ruler = createRuler(origin, destination);
  return normaliseAngleDeg(ruler.bearing([origin.lon, origin.lat], [destination.lon, destination.lat]));
}
