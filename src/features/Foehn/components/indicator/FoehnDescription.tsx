import { FOEHN_TENDENCY_HPA, type FoehnEpisode, type FoehnIndicator, type PairNames } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';

import { foehnLevelStyles } from '../../foehnLevelStyles';
import { useUpcomingTimeFormatter } from '../../hooks/useUpcomingTimeFormatter';
import { describeEpisode } from '../../text/describeEpisode';
import { formatEpisodeTitle } from '../../text/foehnLabels';

export function FoehnDescription({ indicator, names }: { indicator: FoehnIndicator; names: PairNames }) {
  const { t } = useTranslation('foehn');
  const formatUpcomingTime = useUpcomingTimeFormatter();
  const { level, startTime, isComplete } = indicator;
  const [mainEpisode, oppositeEpisode] = indicator.episodes;

  function renderEpisode(episode: FoehnEpisode) {
    return (
      <AppText>
        {describeEpisode(episode, { startTime, names, t, formatUpcomingTime }).map(({ text, isEmphasised }) => (
          <AppText key={text} weight={isEmphasised ? 'bold' : 'regular'}>{`${text} `}</AppText>
        ))}
      </AppText>
    );
  }

  if (!mainEpisode) {
    return (
      <AppText>
        {level === 'unknown' ? t('description.unknown') : t('description.none', { threshold: FOEHN_TENDENCY_HPA })}
      </AppText>
    );
  }
  return (
    <>
      {renderEpisode(mainEpisode)}
      {oppositeEpisode && (
        <Callout
          tone={oppositeEpisode.strength === 'tendency' ? 'neutral' : foehnLevelStyles[oppositeEpisode.strength].tone}
          title={t('description.opposite', { title: formatEpisodeTitle(oppositeEpisode, t) })}
          message={t(`leeSide.${oppositeEpisode.direction}`)}
        >
          {renderEpisode(oppositeEpisode)}
        </Callout>
      )}
      {!isComplete && <Callout tone="warning" icon="help-circle" message={t('description.incomplete')} />}
    </>
  );
}
