import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';

import { PairCard } from '../components/PairCard';
import { PairCardsSkeleton } from '../components/PairCardsSkeleton';
import { PressureInfoSheet } from '../components/PressureInfoSheet';
import { usePressureDifferences } from '../hooks/usePressureDifferences';

export function PressureDifferencesScreen() {
  const { t } = useTranslation('pressure');
  const navigation = useAppNavigation();
  const { formatTime, formatAge } = useFormatters();
  const { measuredPairs, measuredAtMs, creditTexts, nowMs } = usePressureDifferences();
  const [isInfoOpen, setIsInfoOpen] = useState(false);

  const subtitle =
    measuredAtMs === undefined
      ? undefined
      : t('measuredAt', { time: formatTime(measuredAtMs), age: formatAge(nowMs - measuredAtMs) });
  const infoButton = <IconButton icon="info" label={t('info.title')} onPress={() => setIsInfoOpen(true)} />;
  const empty = (
    <Card>
      <EmptyState icon="activity" title={t('empty.title')} message={t('empty.message')} />
    </Card>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} subtitle={subtitle} actions={infoButton} />} isRefreshable>
      <AsyncPanel
        resource={measuredPairs}
        errorTitle={t('errors.pairs')}
        skeleton={<PairCardsSkeleton />}
        empty={empty}
      >
        {(entries) => entries.map((entry) => <PairCard key={entry.pair.id} {...entry} />)}
      </AsyncPanel>
      <Button
        label={t('openFoehn')}
        variant="secondary"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Foehn')}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('footnote')}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {creditTexts.join(' · ')}
      </AppText>
      {isInfoOpen && <PressureInfoSheet onClose={() => setIsInfoOpen(false)} />}
    </ScrollScreen>
  );
}
