import { interpolateLinear } from '../common';
import type { WindVector } from '../wind';

export interface WindProfileLevel extends WindVector {
  altitudeM: number;
}

/** `profile` is ascending. An altitude below it takes the lowest level's wind, and one above it has none. */
export function interpolateWindProfile(profile: readonly WindProfileLevel[], altitudeM: number): WindVector | null {
  const upperIndex = profile.findIndex((level) => level.altitudeM >= altitudeM);
  const upper = profile[upperIndex];
  if (!upper) {
    return null;
  }
  const lower = upperIndex > 0 ? profile[upperIndex - 1] : undefined;
  if (!lower) {
    return upper;
  }
  const fraction = (altitudeM - lower.altitudeM) / (upper.altitudeM - lower.altitudeM);
  return {
    eastwardKmh: interpolateLinear(lower.eastwardKmh, upper.eastwardKmh, fraction),
    northwardKmh: interpolateLinear(lower.northwardKmh, upper.northwardKmh, fraction),
  };
}
