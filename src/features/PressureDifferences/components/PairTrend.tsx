import type { StationPair } from '@favonio/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import type { ColorToken } from '@/constants/colors';
import { omitOfflineLabel } from '@/core/cache/omitOfflineLabel';

import { usePairTrend } from '../hooks/usePairTrend';
import { PairNote } from './PairNote';
import { PairTrendChart, TREND_CHART_HEIGHT } from './PairTrendChart';

/** Memoised, because the card around it renders on every clock tick. */
export const PairTrend = memo(function PairTrend({ pair, color }: { pair: StationPair; color: ColorToken }) {
  const { t } = useTranslation('pressure');
  const trend = usePairTrend(pair);

  if (trend.status === 'offline' && !trend.data) {
    return <PairNote icon="wifi-off" text={t('trend.notStored')} />;
  }
  return (
    <AsyncPanel
      resource={omitOfflineLabel(trend)}
      errorTitle={t('errors.trend')}
      skeleton={<Skeleton height={TREND_CHART_HEIGHT} />}
      empty={<PairNote icon="activity" text={t('trend.empty')} />}
    >
      {(data) => <PairTrendChart pair={pair} trend={data} color={color} />}
    </AsyncPanel>
  );
});
