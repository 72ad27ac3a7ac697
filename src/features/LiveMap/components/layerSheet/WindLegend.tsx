import { WIND_LEVEL_MINIMUM_KMH, WIND_LEVELS, type WindLevel, type WindMeasure } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { WindArrow } from '@/components/wind/WindArrow';
import { radius, spacing } from '@/constants/layout';
import { windScale } from '@/constants/windScale';

/** Each colours only the part of the arrow that shows its measure. */
const EXAMPLE_WINDS = {
  mean: { windKmh: WIND_LEVEL_MINIMUM_KMH.mean.moderate, gustKmh: null, dirDeg: 180 },
  gust: { windKmh: 0, gustKmh: WIND_LEVEL_MINIMUM_KMH.gust.strong, dirDeg: 180 },
};

function formatSpeedRange(measure: WindMeasure, level: WindLevel): string {
  const minimumsKmh = WIND_LEVEL_MINIMUM_KMH[measure];
  const nextLevel = WIND_LEVELS[WIND_LEVELS.indexOf(level) + 1];
  return nextLevel ? `${minimumsKmh[level]}–${minimumsKmh[nextLevel] - 1}` : `${minimumsKmh[level]}+`;
}

function WindScaleRow({ measure }: { measure: WindMeasure }) {
  const { t } = useTranslation('liveMap');
  return (
    <Row accessible style={styles.scale}>
      <WindArrow wind={EXAMPLE_WINDS[measure]} size={22} />
      <AppText variant="caption" weight="medium" maxFontSizeMultiplier={1.1} style={styles.measure}>
        {t(`legend.${measure}`)}
      </AppText>
      {WIND_LEVELS.map((level) => (
        <View key={level} style={[styles.range, { backgroundColor: windScale[level].fill }]}>
          <AppText variant="caption" weight="bold" maxFontSizeMultiplier={1.1} style={{ color: windScale[level].text }}>
            {formatSpeedRange(measure, level)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export function WindLegend() {
  const { t } = useTranslation('liveMap');
  return (
    <>
      <SectionHeader icon="wind" title={t('legend.wind')} detail={t('legend.downwind')} />
      <View style={styles.scales}>
        <WindScaleRow measure="mean" />
        <WindScaleRow measure="gust" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scales: { gap: spacing.xs },
  scale: { gap: 2 },
  measure: { width: 42 },
  range: { flex: 1, alignItems: 'center', paddingVertical: 3, borderRadius: radius.cell },
});
