import { useMemo } from 'react';

import type { MapOverlay } from '@/components/map/MapOverlay';
import { mergeResourceStates, type Resource } from '@/core/cache/Resource';
import { useActiveNotices } from '@/core/models/Notice/Notice';
import { useSites } from '@/core/models/Site/Site';
import { useToday } from '@/hooks/useToday';

import { createSiteFeatures } from '../map/createSiteFeatures';
import { createSiteOverlay } from '../map/createSiteOverlay';

export function useSiteOverlays(): Resource<MapOverlay[]> {
  const sites = useSites();
  const notices = useActiveNotices(useToday());
  const data = useMemo(
    () => sites.data && [createSiteOverlay(createSiteFeatures(sites.data, notices.data), { isClustered: true })],
    [sites.data, notices.data],
  );
  return { ...mergeResourceStates([sites, notices]), data };
}
