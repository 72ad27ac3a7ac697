import { normaliseAngleDeg, RADIANS_PER_DEGREE } from '../geometry';

export const KMH_PER_METRE_PER_SECOND = 3.6;
export const KMH_PER_KNOT = 1.852;

export interface Wind {
  windKmh: number;
  /** Where the wind comes from, clockwise from north. */
  dirDeg: number;
}

/** The air's motion: the u and v components of a weather model. */
export interface WindVector {
  eastwardKmh: number;
  northwardKmh: number;
}

export function convertWindToVector({ windKmh, dirDeg }: Wind): WindVector {
  return {
    eastwardKmh: -windKmh * Math.sin(dirDeg * RADIANS_PER_DEGREE),
    northwardKmh: -windKmh * Math.cos(dirDeg * RADIANS_PER_DEGREE),
  };
}

export function convertVectorToWind({ eastwardKmh, northwardKmh }: WindVector): Wind {
  return {
    windKmh: Math.hypot(eastwardKmh, northwardKmh),
    dirDeg: normaliseAngleDeg(Math.atan2(-eastwardKmh, -northwardKmh) / RADIANS_PER_DEGREE),
  };
}

/** The direction in which a wind arrow points. */
export function getDownwindDeg(dirDeg: number): number {
  return normaliseAngleDeg(dirDeg + 180);
}
