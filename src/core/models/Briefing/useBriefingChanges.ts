import {
  findBriefingChanges,
  foehnForecastSchema,
  siteForecastsSchema,
  type BriefingChange,
  type BriefingSources,
} from '@favonio/domain';
import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { CacheKey } from '@/core/cache/CachedQuery';
import { mergeResourceStates, type ResourceState } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useCurrentHourMs } from '@/hooks/useToday';

import { siteForecastsQuery } from '../Assessment/Assessment';
import { useFoehnForecast, foehnQuery } from '../Foehn/Foehn';
import { noticesQuery } from '../Notice/Notice';
import { sitesQuery } from '../Site/Site';
import { useWindLimits } from '../WindLimits/WindLimits';
import type { SavedBriefing } from './SavedBriefing';

function readSavedSources({ sites, notices, entries }: SavedBriefing): BriefingSources {
  const findValue = (cacheKey: CacheKey) => entries.find(({ key }) => hashKey(key) === hashKey(cacheKey))?.entry.value;
  return {
    sites,
    notices,
    forecasts: siteForecastsSchema.safeParse(findValue(siteForecastsQuery.key)).data ?? null,
    foehn: foehnForecastSchema.safeParse(findValue(foehnQuery.key)).data ?? null,
  };
}

/** What has changed since `briefing` was saved. The state says how recent the comparison is. */
export function useBriefingChanges(briefing: SavedBriefing): ResourceState & { changes: BriefingChange[] } {
  const sites = useCachedQuery(sitesQuery);
  const notices = useCachedQuery(noticesQuery);
  const forecasts = useCachedQuery(siteForecastsQuery);
  const foehn = useFoehnForecast();
  const { limits } = useWindLimits();
  const currentHourMs = useCurrentHourMs();
  const saved = useMemo(() => readSavedSources(briefing), [briefing]);
  const { savedAtMs } = briefing;

  const changes = useMemo(() => {
    const current = {
      sites: sites.data ?? saved.sites,
      notices: notices.data ?? saved.notices,
      forecasts: forecasts.data ?? saved.forecasts,
      foehn: foehn.data ?? saved.foehn,
    };
    const siteIds = saved.sites.map((site) => site.id);
    return findBriefingChanges({ siteIds, saved, savedAtMs, current, currentHourMs, limits });
  }, [saved, savedAtMs, sites.data, notices.data, forecasts.data, foehn.data, currentHourMs, limits]);

  return { ...mergeResourceStates([sites, notices, forecasts, foehn]), changes };
}
