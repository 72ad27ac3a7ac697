import { findLinkedSites, type LinkedSite, type Site } from '@favonio/domain';
import { useMemo } from 'react';

import { useSites } from '@/core/models/Site/Site';

export function useLinkedSites(site: Site): LinkedSite[] {
  const sites = useSites().data;
  return useMemo(() => findLinkedSites(site, sites ?? []), [site, sites]);
}
