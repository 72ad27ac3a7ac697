import { findRankingMainFactor, type RankedTakeoff } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';

/** Gives the main reason when no take-off suits. */
export function RankingAdvice({ ranking }: { ranking: RankedTakeoff[] }) {
  const { t } = useTranslation('assessment');
  const bestSuitability = ranking[0]?.summary.suitability;
  if (bestSuitability === 'suitable') {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon="alert-triangle"
      title={t(bestSuitability === 'unknown' ? 'ranking.nothingKnown' : 'ranking.nothingSuits')}
      message={t('ranking.mainReason', { reason: t(`factor.${findRankingMainFactor(ranking)}`) })}
    />
  );
}
