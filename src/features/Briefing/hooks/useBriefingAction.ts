import { union } from 'd3-array';

import {
  estimateBriefingBytes,
  getBriefingSites,
  MAX_BRIEFING_SITE_COUNT,
  startBriefingDownload,
  useSavedBriefing,
} from '@/core/models/Briefing/Briefing';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useSites } from '@/core/models/Site/Site';
import { useServices } from '@/core/services/ServicesContext';

/** Saves sites and stations for offline use. What is already saved stays in the briefing and is refreshed too. */
export function useBriefingAction(siteIds: string[], stationIds: string[]) {
  const services = useServices();
  const memberId = useSessionMemberId();
  const savedSelection = useSavedBriefing()?.selection;
  const allSites = useSites().data ?? [];
  const selection = {
    memberId,
    siteIds: [...union(siteIds, savedSelection?.siteIds ?? [])],
    stationIds: [...union(stationIds, savedSelection?.stationIds ?? [])],
  };
  return {
    estimatedBytes: estimateBriefingBytes(getBriefingSites(siteIds, allSites)),
    isTooLarge: selection.siteIds.length > MAX_BRIEFING_SITE_COUNT,
    saveBriefing: () => void startBriefingDownload(services, selection),
  };
}
