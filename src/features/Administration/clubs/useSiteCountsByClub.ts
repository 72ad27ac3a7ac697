import type { Site } from '@favonio/domain';
import { rollup } from 'd3-array';

import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { sitesQuery } from '@/core/models/Site/Site';

function countSitesByClub(sites: Site[]): Map<string, number> {
  return rollup(
    sites,
    (clubSites) => clubSites.length,
    (site) => site.clubId,
  );
}

/** Counts retired sites too, because they still belong to their club. Undefined until the sites have loaded. */
export function useSiteCountsByClub(): Map<string, number> | undefined {
  return useDerivedResource(useCachedQuery(sitesQuery), countSitesByClub).data;
}
