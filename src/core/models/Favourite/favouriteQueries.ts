import { selectFavouriteTargetIds, type Favourite, type FavouriteTarget } from '@favonio/domain';
import { useMemo } from 'react';

import type { OfflineCache } from '@/core/cache/createOfflineCache';
import type { Resource } from '@/core/cache/Resource';

import { getOwnedDocuments, useOwnedDocuments } from '../Mutation/Mutation';

/** Includes queued changes. The data is undefined for a guest. */
export function useFavourites(): Resource<Favourite[]> {
  return useOwnedDocuments('favourites');
}

export function useFavourite({ kind, targetId }: FavouriteTarget): Favourite | undefined {
  return useFavourites().data?.find((favourite) => favourite.kind === kind && favourite.targetId === targetId);
}

/** Site or station ids in the order in which they were saved. Empty for a guest. */
export function useFavouriteTargetIds(kind: Favourite['kind']): string[] {
  const favourites = useFavourites().data;
  return useMemo(() => selectFavouriteTargetIds(favourites ?? [], kind), [favourites, kind]);
}

export function getFavouriteSiteIds(cache: OfflineCache): string[] {
  return selectFavouriteTargetIds(getOwnedDocuments(cache, 'favourites'), 'site');
}
