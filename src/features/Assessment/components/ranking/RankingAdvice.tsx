import { findRankingMainFactor, type RankedTakeoff } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';

/** Gives the main reason when no take-off suits. */
export function RankingAdvice({ ranking }: { ranking: RankedTakeoff[] }) {
  const { t } = useTranslation('assessment');
  if (ranking[0]?.summary.suitability === 'suitable') {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon="alert-triangle"
      title={t('ranking.nothingSuits')}
      message={t('ranking.mainReason', { reason: t(`factor.${findRankingMainFactor(ranking)}`) })}
    />
  );
}
