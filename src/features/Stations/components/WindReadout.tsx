import type { Reading } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { UNKNOWN_WIND } from '@/components/wind/WindArrow';
import { useFormatters } from '@/hooks/useFormatters';
import { formatNumber } from '@/utils/formatNumbers';

/** The large mean and gust figures, and the direction in words. */
export function WindReadout({ reading, isStale }: { reading: Reading | null; isStale: boolean }) {
  const { t } = useTranslation('stations');
  const { formatDirection } = useFormatters();
  const { windKmh, gustKmh, dirDeg } = reading ?? UNKNOWN_WIND;
  const color = isStale ? 'textSecondary' : 'textPrimary';
  const mean = formatNumber(windKmh);
  const gust = formatNumber(gustKmh);
  return (
    <>
      <AppText variant="overline" color="textSecondary">
        {t('wind.meanAndGust')}
        <AppText variant="overline" color="textSecondary" style={styles.unit}>
          {' · km/h'}
        </AppText>
      </AppText>
      <AppText
        variant="display"
        color={color}
        aria-label={t('wind.speedLabel', { mean, gust })}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.mean}
      >
        {mean}
        <AppText variant="display" weight="regular" color="textSecondary" style={styles.gust}>
          /
        </AppText>
        <AppText variant="display" color={color} style={styles.gust}>
          {gust}
        </AppText>
      </AppText>
      <AppText variant="titleSmall" color={color}>
        {dirDeg === null ? t('wind.noDirection') : t('wind.from', { direction: formatDirection(dirDeg), dirDeg })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { textTransform: 'none' },
  mean: { letterSpacing: -2 },
  gust: { fontSize: 42, letterSpacing: -1 },
});
