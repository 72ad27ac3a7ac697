import { KMH_PER_KNOT } from '../wind';

const KNOTS_PER_PENNANT = 50;
const KNOTS_PER_FULL_BARB = 10;
const KNOTS_PER_HALF_BARB = 5;

export interface WindBarb {
  pennantCount: number;
  fullBarbCount: number;
  hasHalfBarb: boolean;
}

/** The marks of the WMO wind symbol, which counts knots to the nearest 5. */
export function getWindBarb(windKmh: number): WindBarb {
  const knots = Math.round(windKmh / KMH_PER_KNOT / KNOTS_PER_HALF_BARB) * KNOTS_PER_HALF_BARB;
  return {
    pennantCount: Math.floor(knots / KNOTS_PER_PENNANT),
    fullBarbCount: Math.floor((knots % KNOTS_PER_PENNANT) / KNOTS_PER_FULL_BARB),
    hasHalfBarb: knots % KNOTS_PER_FULL_BARB !== 0,
  };
}
