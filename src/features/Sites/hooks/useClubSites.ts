import type { Site } from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useSites } from '@/core/models/Site/Site';

function compareSites(first: Site, second: Site): number {
  if (first.type === second.type) {
    return first.name.localeCompare(second.name);
  }
  return first.type === 'takeoff' ? -1 : 1;
}

/** The club's take-offs, then its landings, each by name. */
export function useClubSites(clubId: string): Resource<Site[]> {
  const selectSites = useCallback(
    (sites: Site[]) => sites.filter((site) => site.clubId === clubId).sort(compareSites),
    [clubId],
  );
  return useDerivedResource(useSites(), selectSites);
}
