import type { Station, StationSource } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CreditLink } from '@/components/CreditLink';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { ShareButton } from '@/components/ShareButton';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { mergeResourceStates } from '@/core/cache/Resource';
import { useStation, useStationHistory, useStationSources } from '@/core/models/Station/Station';
import { createDeepLink } from '@/core/navigation/deepLinks';
import type { RootScreenProps } from '@/core/navigation/routes';
import { FavouriteButton } from '@/features/Favourites/components/FavouriteButton';

import { CurrentWindCard } from '../components/CurrentWindCard';
import { HistoryCard } from '../components/history/HistoryCard';
import { MetricTiles } from '../components/MetricTiles';
import { StationDetailSkeleton } from '../components/StationDetailSkeleton';

function formatSubtitle(t: TFunction<'stations'>, { altitudeM, exposure }: Station, source?: StationSource): string {
  const parts = [altitudeM !== null && `${altitudeM} m`, exposure && t(`exposure.${exposure}`), source?.name];
  return parts.filter(Boolean).join(' · ');
}

function StationActions({ station }: { station: Station }) {
  return (
    <>
      <ShareButton title={station.name} link={createDeepLink('stations', station.id)} />
      <FavouriteButton kind="station" targetId={station.id} />
    </>
  );
}

export function StationDetailScreen({ route }: RootScreenProps<'StationDetail'>) {
  const { t } = useTranslation('stations');
  const stationResource = useStation(route.params.stationId);
  const history = useStationHistory(route.params.stationId);
  const station = stationResource.data;
  const source = useStationSources().data?.find(({ id }) => id === station?.source);
  const refetchScreen = mergeResourceStates([stationResource, history]).refetch;

  const header = (
    <ScreenHeader
      title={station?.name ?? t('detail.title')}
      subtitle={station ? formatSubtitle(t, station, source) : undefined}
      actions={station && <StationActions station={station} />}
    />
  );
  const notFound = (
    <Card>
      <EmptyState icon="radio" title={t('detail.notFoundTitle')} message={t('detail.notFoundMessage')} />
    </Card>
  );

  return (
    <ScrollScreen header={header} isRefreshable>
      <AsyncPanel
        resource={{ ...stationResource, refetch: refetchScreen }}
        errorTitle={t('errors.readings')}
        skeleton={<StationDetailSkeleton />}
        empty={notFound}
      >
        {({ reading }) => (
          <>
            <CurrentWindCard reading={reading} history={history.data ?? []} />
            <MetricTiles reading={reading} />
            <HistoryCard history={history} />
            {source && <CreditLink credit={source.credit} />}
          </>
        )}
      </AsyncPanel>
    </ScrollScreen>
  );
}
