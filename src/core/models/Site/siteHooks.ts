import type { Site } from '@favonio/domain';
import { useCallback } from 'react';

import { createCollectionQuery } from '@/core/cache/createCollectionQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

/** Includes retired sites. */
export const sitesQuery = createCollectionQuery<Site>('sites', (repositories) => repositories.sites);

function excludeRetiredSites(sites: Site[]): Site[] {
  return sites.filter((site) => site.status !== 'retired');
}

/** All sites that are not retired. */
export function useSites(): Resource<Site[]> {
  return useDerivedResource(useCachedQuery(sitesQuery), excludeRetiredSites);
}

/** Finds retired sites too. The data is null for an unknown id. */
export function useSite(siteId: string): Resource<Site | null> {
  const findSite = useCallback((sites: Site[]) => sites.find((site) => site.id === siteId) ?? null, [siteId]);
  return useDerivedResource(useCachedQuery(sitesQuery), findSite);
}

function selectRetiredSites(sites: Site[]): Site[] {
  return sites.filter((site) => site.status === 'retired').sort((first, second) => second.updatedAt - first.updatedAt);
}

/** The most recently retired site is first. */
export function useRetiredSites(): Resource<Site[]> {
  return useDerivedResource(useCachedQuery(sitesQuery), selectRetiredSites);
}
