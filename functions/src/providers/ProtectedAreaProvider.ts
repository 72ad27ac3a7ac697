import type { Bounds, Credit, FederalArea } from '@favonio/domain';

export interface ProtectedAreaProvider {
  credit: Credit;
  /** The areas that intersect `bounds`, which should span a few kilometres at most. */
  fetchAreas(bounds: Bounds): Promise<FederalArea[]>;
}
