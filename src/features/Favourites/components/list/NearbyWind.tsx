import { getReadingAgeMs, type Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Skeleton } from '@/components/states/Skeleton';
import { useRepresentativeStation } from '@/core/models/Assessment/Assessment';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatMeanAndGust, MISSING_VALUE } from '@/utils/formatNumbers';

function Caption({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" align="right" numberOfLines={1}>
      {text}
    </AppText>
  );
}

/** The current wind at the station that represents `site`. */
export function NearbyWind({ site }: { site: Site }) {
  const { t } = useTranslation('favourites');
  const { formatAge, formatDirection } = useFormatters();
  const nowMs = useNowMs();
  const { data: station, status } = useRepresentativeStation(site);

  if (status === 'loading') {
    return <Skeleton width={56} height={24} />;
  }
  if (!station) {
    return (
      <View style={styles.column}>
        <AppText variant="metricSmall" weight="medium" color="textSecondary" align="right">
          {MISSING_VALUE}
        </AppText>
        <Caption text={t('sites.noWind')} />
      </View>
    );
  }

  const { name, reading } = station;
  return (
    <View style={styles.column}>
      <AppText variant="metricSmall" align="right">
        {formatMeanAndGust(reading)}
      </AppText>
      <Caption text={`${reading.dirDeg === null ? MISSING_VALUE : formatDirection(reading.dirDeg)} · ${name}`} />
      <Caption text={formatAge(getReadingAgeMs(reading, nowMs))} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '45%' },
});
