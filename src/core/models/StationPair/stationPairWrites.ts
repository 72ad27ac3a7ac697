import { getSortIndex, type StationPair } from '@favonio/domain';

import { createQueryOptions } from '@/core/cache/createQueryOptions';
import type { AppServices } from '@/core/services/AppServices';
import { writeThroughCache } from '@/core/writes/writeThroughCache';

import { stationPairsQuery } from './useStationPairs';

/** Keeps the sortIndex of an existing pair, and appends a new one. */
export async function saveStationPair(services: AppServices, fields: Omit<StationPair, 'sortIndex'>): Promise<void> {
  const { cache, repositories } = services;
  const queryOptions = { ...createQueryOptions(services, stationPairsQuery), staleTime: 0 };
  const { value: currentPairs } = await cache.queryClient.fetchQuery(queryOptions);
  const pair = { ...fields, sortIndex: getSortIndex(currentPairs, fields.id) };
  return writeThroughCache(cache, stationPairsQuery, {
    sendRequest: () => repositories.stationPairs.saveDocument(pair),
    updated: [pair],
  });
}

export function saveStationPairOrder({ cache, repositories }: AppServices, movedPairs: StationPair[]): Promise<void> {
  return writeThroughCache(cache, stationPairsQuery, {
    sendRequest: () => repositories.stationPairs.updateSortIndexes(movedPairs),
    updated: movedPairs,
  });
}

export function deleteStationPair({ cache, repositories }: AppServices, pairId: string): Promise<void> {
  return writeThroughCache(cache, stationPairsQuery, {
    sendRequest: () => repositories.stationPairs.deleteDocument(pairId),
    deletedIds: [pairId],
  });
}
