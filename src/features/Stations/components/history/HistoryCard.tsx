import { HOUR_MS, selectReadingsSince, type Reading } from '@favonio/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useChartEndMs } from '@/components/charts/useChartEndMs';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';
import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { HistoryChart } from './HistoryChart';

const PERIOD_HOUR_COUNTS = [1, 6, 24];
const DEFAULT_HOUR_COUNT = 24;

export function HistoryCard({ history }: { history: Resource<Reading[]> }) {
  const { t } = useTranslation('stations');
  const [hourCount, setHourCount] = useState(DEFAULT_HOUR_COUNT);
  const endMs = useChartEndMs(history.data?.at(-1)?.time);
  const startMs = endMs - hourCount * HOUR_MS;
  const selectPeriod = useCallback((readings: Reading[]) => selectReadingsSince(readings, startMs), [startMs]);
  const periodReadings = useDerivedResource(history, selectPeriod);

  return (
    <Card>
      <SectionHeader icon="activity" title={t('history.title')}>
        <SegmentedControl
          options={PERIOD_HOUR_COUNTS.map((value) => ({ value, label: t('history.period', { hourCount: value }) }))}
          selectedValue={hourCount}
          onSelect={setHourCount}
        />
      </SectionHeader>
      <AsyncPanel
        resource={omitOfflineLabel(periodReadings)}
        errorTitle={t('errors.history')}
        skeleton={<Skeleton height={260} />}
        empty={<AppText color="textSecondary">{t('history.empty')}</AppText>}
      >
        {(readings) => <HistoryChart key={hourCount} readings={readings} startMs={startMs} endMs={endMs} />}
      </AsyncPanel>
    </Card>
  );
}
