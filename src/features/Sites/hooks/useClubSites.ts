import type { Site } from '@favonio/domain';
import { sort } from 'd3-array';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useSites } from '@/core/models/Site/Site';
import { sortByName } from '@/utils/sortByName';

function selectClubSites(sites: Site[], clubId: string): Site[] {
  const clubSites = sortByName(sites.filter((site) => site.clubId === clubId));
  return sort(clubSites, (site) => (site.type === 'takeoff' ? 0 : 1));
}

/** The club's take-offs, then its landings, each by name. */
export function useClubSites(clubId: string): Resource<Site[]> {
  const selectSites = useCallback((sites: Site[]) => selectClubSites(sites, clubId), [clubId]);
  return useDerivedResource(useSites(), selectSites);
}
