import type { SiteInput } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useClub } from '@/core/models/Club/Club';
import { useSites } from '@/core/models/Site/Site';
import { useFormatters } from '@/hooks/useFormatters';

/** The value of each field as display text. */
export function useSiteFieldTexts(site: SiteInput): Record<keyof SiteInput, string> {
  const { t } = useTranslation('sites');
  const { formatCompassPoint } = useFormatters();
  const club = useClub(site.clubId).data;
  const landings = useSites().data?.filter(({ id }) => site.landingSiteIds.includes(id)) ?? [];
  return {
    name: site.name,
    type: t(`type.${site.type}`),
    status: t(`status.${site.status}`),
    clubId: club?.name ?? site.clubId,
    lat: String(site.lat),
    lon: String(site.lon),
    altitudeM: String(site.altitudeM),
    orientations: site.orientations.map(formatCompassPoint).join(', '),
    landingSiteIds: landings.map(({ name }) => name).join(', '),
    description: site.description,
    restrictions: site.restrictions,
  };
}
