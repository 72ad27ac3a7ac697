import type { Reading } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { UNKNOWN_WIND } from '@/components/wind/WindArrow';
import { useFormatters } from '@/hooks/useFormatters';
import { formatNumber } from '@/utils/formatNumbers';

/** More digits do not fit beside the compass at the regular size. */
const MAX_REGULAR_DIGIT_COUNT = 4;

/** The large mean and gust figures, and the direction in words. */
export function WindReadout({ reading, isStale }: { reading: Reading | null; isStale: boolean }) {
  const { t } = useTranslation('stations');
  const { formatDirection } = useFormatters();
  const { windKmh, gustKmh, dirDeg } = reading ?? UNKNOWN_WIND;
  const color = isStale ? 'textSecondary' : 'textPrimary';
  const mean = formatNumber(windKmh);
  const gust = formatNumber(gustKmh);
  const figureStyles = mean.length + gust.length > MAX_REGULAR_DIGIT_COUNT ? compactFigureStyles : regularFigureStyles;
  return (
    <>
      <AppText variant="overline" color="textSecondary">
        {t('wind.meanAndGust')}
        <AppText variant="overline" color="textSecondary" style={styles.unit}>
          {' · km/h'}
        </AppText>
      </AppText>
      <Row accessible aria-label={t('wind.speedLabel', { mean, gust })} align="baseline" gap="xs">
        <AppText variant="display" color={color} allowFontScaling={false} style={figureStyles.mean}>
          {mean}
        </AppText>
        <AppText variant="display" color={color} allowFontScaling={false} style={figureStyles.gust}>
          {`/${gust}`}
        </AppText>
      </Row>
      <AppText variant="titleSmall" color={color}>
        {dirDeg === null ? t('wind.noDirection') : t('wind.from', { direction: formatDirection(dirDeg), dirDeg })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  unit: { textTransform: 'none' },
});

const regularFigureStyles = StyleSheet.create({
  mean: { letterSpacing: -2 },
  gust: { fontSize: 42, lineHeight: 48, letterSpacing: -1 },
});

const compactFigureStyles = StyleSheet.create({
  mean: { fontSize: 50, letterSpacing: -2 },
  gust: { fontSize: 32, lineHeight: 38, letterSpacing: -1 },
});
