export const ORIENTATIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Orientation = (typeof ORIENTATIONS)[number];

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps an angle to [0, 360). */
export function normaliseAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The smaller angle between two directions, in [0, 180]. */
export function calculateAngleDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
}

function findSector<Sector>(sectors: readonly Sector[], angleDeg: number): Sector {
  const sectorIndex = Math.round((normaliseAngleDeg(angleDeg) / 360) * sectors.length) % sectors.length;
  const sector = sectors[sectorIndex];
  if (sector === undefined) {
    throw new RangeError(`angleDeg must be finite, received ${angleDeg}`);
  }
  return sector;
}

/** The nearest of the 16 compass points. */
export function getCompassPoint(angleDeg: number): CompassPoint {
  return findSector(COMPASS_POINTS, angleDeg);
}

/** The nearest of the 8 orientations. */
export function getOrientation(angleDeg: number): Orientation {
  return findSector(ORIENTATIONS, angleDeg);
}

export function getOrientationDeg(orientation: Orientation): number {
  return ORIENTATIONS.indexOf(orientation) * 45;
}
