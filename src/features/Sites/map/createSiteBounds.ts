import { createBoundsAround, type Bounds, type Position } from '@favonio/domain';

/** Keeps some terrain around each site, and gives a single site an extent. */
const SURROUNDINGS_RADIUS_M = 600;

/** `positions` must not be empty. */
export function createSiteBounds(positions: Position[]): Bounds {
  const surroundings = positions.map((position) => createBoundsAround(position, SURROUNDINGS_RADIUS_M));
  return {
    west: Math.min(...surroundings.map((bounds) => bounds.west)),
    south: Math.min(...surroundings.map((bounds) => bounds.south)),
    east: Math.max(...surroundings.map((bounds) => bounds.east)),
    north: Math.max(...surroundings.map((bounds) => bounds.north)),
  };
}
