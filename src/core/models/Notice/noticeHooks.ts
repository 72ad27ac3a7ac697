import { isNoticeActive, type IsoDate, type Notice } from '@favonio/domain';
import { group } from 'd3-array';
import { useCallback } from 'react';

import { createCollectionQuery } from '@/core/cache/createCollectionQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

/** Includes past and upcoming notices. */
export const noticesQuery = createCollectionQuery<Notice>('notices', (repositories) => repositories.notices);

/** The notices that are valid on `date`, by site id. */
export function useActiveNotices(date: IsoDate): Resource<Map<string, Notice[]>> {
  const groupActiveNotices = useCallback(
    (notices: Notice[]) =>
      group(
        notices.filter((notice) => isNoticeActive(notice, date)),
        (notice) => notice.siteId,
      ),
    [date],
  );
  return useDerivedResource(useCachedQuery(noticesQuery), groupActiveNotices);
}

/** All notices of one site, including past and upcoming ones. */
export function useSiteNotices(siteId: string): Resource<Notice[]> {
  const selectSiteNotices = useCallback(
    (notices: Notice[]) => notices.filter((notice) => notice.siteId === siteId),
    [siteId],
  );
  return useDerivedResource(useCachedQuery(noticesQuery), selectSiteNotices);
}
