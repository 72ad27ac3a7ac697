import type { Club } from '@favonio/domain';
import { useCallback } from 'react';

import { createCollectionQuery } from '@/core/cache/createCollectionQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { sortByName } from '@/utils/sortByName';

export const clubsQuery = createCollectionQuery<Club>('clubs', (repositories) => repositories.clubs);

export function useClubs(): Resource<Club[]> {
  return useDerivedResource(useCachedQuery(clubsQuery), sortByName<Club>);
}

/** The data is null for an unknown id. */
export function useClub(clubId: string): Resource<Club | null> {
  const findClub = useCallback((clubs: Club[]) => clubs.find((club) => club.id === clubId) ?? null, [clubId]);
  return useDerivedResource(useCachedQuery(clubsQuery), findClub);
}
