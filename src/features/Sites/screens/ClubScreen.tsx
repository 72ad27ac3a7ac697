import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import { useClub } from '@/core/models/Club/Club';
import type { RootScreenProps } from '@/core/navigation/routes';

import { ClubContactCard } from '../components/club/ClubContactCard';
import { ClubMap } from '../components/club/ClubMap';
import { ClubNoticesCard } from '../components/club/ClubNoticesCard';
import { ClubSitesCard } from '../components/club/ClubSitesCard';
import { ClubTitle } from '../components/club/ClubTitle';
import { DetailSkeleton } from '../components/DetailSkeleton';
import { NotFoundCard } from '../components/NotFoundCard';
import { useClubSites } from '../hooks/useClubSites';

export function ClubScreen({ route }: RootScreenProps<'Club'>) {
  const { clubId } = route.params;
  const { t } = useTranslation('sites');
  const club = useClub(clubId);
  const clubSites = omitOfflineLabel(useClubSites(clubId));

  return (
    <ScrollScreen header={<ScreenHeader title={t('club.title')} />} isRefreshable>
      <AsyncPanel
        resource={club}
        errorTitle={t('club.loadFailed')}
        skeleton={<DetailSkeleton />}
        empty={<NotFoundCard title={t('club.unknownTitle')} message={t('club.unknownMessage')} />}
      >
        {(loadedClub) => (
          <>
            <ClubTitle club={loadedClub} />
            {clubSites.data && <ClubMap sites={clubSites.data} />}
            <ClubContactCard club={loadedClub} />
            <AsyncPanel
              resource={clubSites}
              errorTitle={t('club.sitesFailed')}
              skeleton={<SkeletonRows />}
              empty={<ClubSitesCard clubId={clubId} sites={[]} />}
            >
              {(sites) => (
                <>
                  <ClubNoticesCard sites={sites} />
                  <ClubSitesCard clubId={clubId} sites={sites} />
                </>
              )}
            </AsyncPanel>
          </>
        )}
      </AsyncPanel>
    </ScrollScreen>
  );
}
