import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { OverdueRunNotice } from '@/components/forecast/OverdueRunNotice';
import { useRunLabel } from '@/components/forecast/runLabels';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import type { RootScreenProps } from '@/core/navigation/routes';

import { FoehnChartCard } from '../components/chart/FoehnChartCard';
import { FoehnExplanationSheet } from '../components/FoehnExplanationSheet';
import { FoehnMeasurementCard } from '../components/FoehnMeasurementCard';
import { FoehnPairSelector } from '../components/FoehnPairSelector';
import { FoehnSkeleton } from '../components/FoehnSkeleton';
import { FoehnIndicatorCard } from '../components/indicator/FoehnIndicatorCard';
import { useFoehnScreen } from '../hooks/useFoehnScreen';

export function FoehnScreen({ route, navigation }: RootScreenProps<'Foehn'>) {
  const { t } = useTranslation('foehn');
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { run, pairForecasts, selectedForecast, measuredPair } = useFoehnScreen(route.params?.pairId);
  const runLabel = useRunLabel(run);
  const subtitle = runLabel ? `${t('shortHorizon')} · ${runLabel}` : t('horizon');
  const infoButton = (
    <IconButton icon="info" label={t('explanation.title')} onPress={() => setIsExplanationOpen(true)} />
  );

  return (
    <ScrollScreen isRefreshable header={<ScreenHeader title={t('name')} subtitle={subtitle} actions={infoButton} />}>
      <AsyncPanel
        resource={selectedForecast}
        errorTitle={t('loadFailed')}
        skeleton={<FoehnSkeleton />}
        empty={
          <Card>
            <EmptyState icon="wind" title={t('empty.title')} message={t('empty.message')} />
          </Card>
        }
      >
        {(forecast) => (
          <>
            {run && <OverdueRunNotice run={run} />}
            <FoehnIndicatorCard forecast={forecast} />
            <FoehnChartCard forecast={forecast}>
              <FoehnPairSelector
                forecasts={pairForecasts}
                selectedForecast={forecast}
                onSelect={(pairId) => navigation.setParams({ pairId })}
              />
            </FoehnChartCard>
          </>
        )}
      </AsyncPanel>
      {measuredPair && (
        <>
          <FoehnMeasurementCard pair={measuredPair} midpoint={selectedForecast.data?.midpoint ?? null} />
          <AppText variant="caption" color="textSecondary" align="center">
            {t('shallowFoehn', { threshold: measuredPair.thresholdsHpa.possible })}
          </AppText>
        </>
      )}
      {run && <ForecastSource run={run} />}
      {isExplanationOpen && <FoehnExplanationSheet onClose={() => setIsExplanationOpen(false)} />}
    </ScrollScreen>
  );
}
