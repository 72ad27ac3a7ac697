import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { CompactOfflineLabelContext } from '@/components/states/CompactOfflineLabelContext';
import { LoadingState } from '@/components/states/LoadingState';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { useSite } from '@/core/models/Site/Site';
import type { RootScreenProps } from '@/core/navigation/routes';

import { SiteCards } from '../components/detail/SiteCards';
import { SiteLayout } from '../components/detail/SiteLayout';
import { SiteTitle } from '../components/detail/SiteTitle';
import { StatusWarning } from '../components/detail/StatusWarning';
import { SyncFooter } from '../components/detail/SyncFooter';
import { DetailSkeleton } from '../components/DetailSkeleton';
import { NotFoundCard } from '../components/NotFoundCard';

export function SiteDetailScreen({ route }: RootScreenProps<'SiteDetail'>) {
  const { t } = useTranslation('sites');
  const { data: site, ...state } = useSite(route.params.siteId);
  const statusNotice = (
    <ResourceStatusNotice state={state} hasData={site !== undefined} errorTitle={t('detail.loadFailed')} />
  );

  if (!site) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('detail.title')} />} isRefreshable>
        {statusNotice}
        {state.status === 'loading' && (
          <LoadingState>
            <DetailSkeleton />
          </LoadingState>
        )}
        {site === null && <NotFoundCard title={t('detail.unknownTitle')} message={t('detail.unknownMessage')} />}
      </ScrollScreen>
    );
  }
  return (
    <SiteLayout key={site.id} site={site}>
      <SiteTitle site={site} />
      {statusNotice}
      <StatusWarning status={site.status} />
      <CompactOfflineLabelContext value={state.status === 'offline'}>
        <SiteCards site={site} />
      </CompactOfflineLabelContext>
      <SyncFooter editedAtMs={site.updatedAt} syncedAtMs={state.syncedAtMs} />
    </SiteLayout>
  );
}
