import { isRunOverdue, type FoehnForecast } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SummaryTile } from '@/components/SummaryTile';
import { spacing } from '@/constants/layout';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useCurrentHourMs } from '@/hooks/useToday';

import { foehnLevelStyles } from '../foehnLevelStyles';
import { useCurrentFoehnForecast } from '../hooks/useCurrentFoehnForecast';
import { useUpcomingTimeFormatter } from '../hooks/useUpcomingTimeFormatter';

/** A longer word, such as "Wahrscheinlich", does not fit half a card in the large type. */
const MAX_LARGE_LABEL_LENGTH = 8;

function useDetailText(forecast: FoehnForecast | undefined): string {
  const { t } = useTranslation('foehn');
  const formatUpcomingTime = useUpcomingTimeFormatter();
  const currentHourMs = useCurrentHourMs();
  const indicator = forecast?.pairs[0]?.indicator;
  if (!forecast || !indicator) {
    return t('summary.missing');
  }
  if (isRunOverdue(forecast, currentHourMs)) {
    return t('summary.overdue');
  }
  const [episode, oppositeEpisode] = indicator.episodes;
  if (!episode) {
    return indicator.isComplete ? t('horizon') : t('summary.incomplete');
  }
  if (oppositeEpisode && oppositeEpisode.strength !== 'tendency' && oppositeEpisode.onsetTime < episode.onsetTime) {
    return t('summary.earlierDirection', { direction: t(`direction.${oppositeEpisode.direction}`) });
  }
  return episode.onsetTime > currentHourMs
    ? t('summary.onset', { time: formatUpcomingTime(episode.onsetTime) })
    : t('summary.peak', { time: formatUpcomingTime(episode.peak.time) });
}

/** The main pair's indicator, for the map's bottom card. */
export function FoehnSummary() {
  const { t } = useTranslation('foehn');
  const navigation = useAppNavigation();
  const forecast = useCurrentFoehnForecast();
  const detailText = useDetailText(forecast.data);

  const indicator = forecast.data?.pairs[0]?.indicator;
  const level = indicator?.level ?? 'unknown';
  const episode = indicator?.episodes[0];
  const label = t(`level.${episode?.strength ?? level}`);
  const { color, icon } = foehnLevelStyles[level];

  return (
    <SummaryTile
      title={episode ? t(`direction.${episode.direction}`) : t('name')}
      isLoading={forecast.status === 'loading'}
      onPress={() => navigation.navigate('Foehn')}
    >
      <Row gap="xs" style={styles.level}>
        <Icon name={icon} size={20} color={color} />
        <AppText
          variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'titleSmall' : 'metricLarge'}
          weight="black"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.text}
        >
          {label}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {detailText}
      </AppText>
    </SummaryTile>
  );
}

const styles = StyleSheet.create({
  level: { minHeight: 30, marginRight: -spacing.sm },
  text: { flex: 1 },
});
