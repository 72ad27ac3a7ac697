import Flatbush from 'flatbush';

import type { Bounds } from '../geometry';
import { calculateCoordinateBounds, type Coordinate } from './coordinates';

export interface SpatialIndex<Item> {
  /** The items whose bounding box intersects `bounds`. */
  findCandidates(bounds: Bounds): Item[];
}

export function createSpatialIndex<Item>(
  items: Item[],
  getCoordinates: (item: Item) => Coordinate[],
): SpatialIndex<Item> {
  // Flatbush throws for zero items.
  if (items.length === 0) {
    return { findCandidates: () => [] };
  }
  const tree = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = calculateCoordinateBounds(getCoordinates(item));
    tree.add(west, south, east, north);
  }
  tree.finish();
  return {
    findCandidates: ({ west, south, east, north }) =>
      tree.search(west, south, east, north).flatMap((itemIndex) => items[itemIndex] ?? []),
  };
}
