import { calculateDistanceM, positionSchema, type Position, type Site } from '@favonio/domain';
import { least } from 'd3-array';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';
import { useSites } from '@/core/models/Site/Site';
import { formatPosition } from '@/utils/formatPosition';

const MAX_NEARBY_SITE_DISTANCE_M = 10_000;

const useLocationStore = createPersistedStore(
  'outlookLocation',
  z.object({ position: positionSchema.nullable(), siteName: z.string().nullable() }),
  { position: null, siteName: null },
);

export function selectOutlookSite({ lat, lon, name }: Site): void {
  useLocationStore.setState({ position: { lat, lon }, siteName: name });
}

export function selectOutlookPosition(position: Position): void {
  useLocationStore.setState({ position, siteName: null });
}

function findNearbySite(sites: Site[], position: Position): Site | undefined {
  const nearest = least(sites, (site) => calculateDistanceM(position, site));
  return nearest && calculateDistanceM(position, nearest) <= MAX_NEARBY_SITE_DISTANCE_M ? nearest : undefined;
}

/** The last choice, or null on first use. A remembered position is never called "current": the pilot may have moved. */
export function useOutlookLocation(): { position: Position; name: string } | null {
  const { t } = useTranslation('outlook');
  const { position, siteName } = useLocationStore();
  const sites = useSites().data;

  return useMemo(() => {
    if (!position) {
      return null;
    }
    if (siteName !== null) {
      return { position, name: siteName };
    }
    const nearbySite = findNearbySite(sites ?? [], position);
    return { position, name: nearbySite ? t('nearSite', { name: nearbySite.name }) : formatPosition(position) };
  }, [position, siteName, sites, t]);
}
