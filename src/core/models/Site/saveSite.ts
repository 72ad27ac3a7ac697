import type { Site, SiteInput } from '@favonio/domain';

import type { AppServices } from '@/core/services/AppServices';
import { writeThroughCache } from '@/core/writes/writeThroughCache';

import { sitesQuery } from './siteHooks';

/** `revision` is the one on which the edit is based, and 0 for a new site. */
export type SiteDraft = SiteInput & Pick<Site, 'id' | 'revision'>;

export function saveSite({ cache, clock, repositories }: AppServices, draft: SiteDraft, memberId: string) {
  const site: Site = { ...draft, revision: draft.revision + 1, updatedAt: clock.getNowMs(), updatedBy: memberId };
  return writeThroughCache(cache, sitesQuery, {
    sendRequest: () => repositories.sites.saveDocument(site),
    updated: [site],
  });
}
