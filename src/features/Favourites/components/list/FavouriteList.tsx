import { useTranslation } from 'react-i18next';

import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { StationRow } from '@/components/wind/StationRow';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useFavouriteTargetIds } from '@/core/models/Favourite/Favourite';
import { useActiveNotices } from '@/core/models/Notice/Notice';
import { sitesQuery } from '@/core/models/Site/Site';
import { useStations } from '@/core/models/Station/Station';
import { BriefingCard } from '@/features/Briefing/components/BriefingCard';
import { useToday } from '@/hooks/useToday';

import { FavouriteSection } from './FavouriteSection';
import { FavouriteSiteRow } from './FavouriteSiteRow';

export function FavouriteList({ isEditing }: { isEditing: boolean }) {
  const { t } = useTranslation(['favourites', 'siteEditor']);
  const siteIds = useFavouriteTargetIds('site');
  const stationIds = useFavouriteTargetIds('station');
  // Unlike useSites, this includes retired sites, so that a favourite shows why it left the map.
  const sites = omitOfflineLabel(useCachedQuery(sitesQuery));
  const stations = useStations();
  const notices = omitOfflineLabel(useActiveNotices(useToday()));

  return (
    <>
      <BriefingCard siteIds={siteIds} stationIds={stationIds} />
      <ResourceStatusNotice state={stations} hasData={stations.data !== undefined} errorTitle={t('windFailed')} />
      <ResourceStatusNotice state={sites} hasData={sites.data !== undefined} errorTitle={t('sites.loadFailed')} />
      {sites.data && siteIds.length > 0 && (
        <ResourceStatusNotice
          state={notices}
          hasData={notices.data !== undefined}
          errorTitle={t('siteEditor:notices.loadFailed')}
        />
      )}
      <FavouriteSection
        kind="site"
        targetIds={siteIds}
        targets={sites}
        isEditing={isEditing}
        renderRow={(site) => (
          <FavouriteSiteRow
            site={site}
            noticeCount={notices.data?.get(site.id)?.length ?? 0}
            isWindVisible={!isEditing}
          />
        )}
      />
      <FavouriteSection
        kind="station"
        targetIds={stationIds}
        targets={stations}
        isEditing={isEditing}
        renderRow={(station) => <StationRow station={station} />}
      />
    </>
  );
}
