import type { StationPair } from '@favonio/domain';
import { sort } from 'd3-array';

import { createCollectionQuery } from '@/core/cache/createCollectionQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

export const stationPairsQuery = createCollectionQuery<StationPair>(
  'stationPairs',
  (repositories) => repositories.stationPairs,
);

function sortPairs(pairs: StationPair[]): StationPair[] {
  return sort(pairs, (pair) => pair.sortIndex);
}

/** The first pair is the main pair. */
export function useStationPairs(): Resource<StationPair[]> {
  return useDerivedResource(useCachedQuery(stationPairsQuery), sortPairs);
}
