import { LAPSE_RATE_CLASSES, type LapseRateClass } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { radius, spacing } from '@/constants/layout';
import { lapseRateStrokeWidths } from '@/constants/weatherChartColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

const RANGE_LABELS: Record<LapseRateClass, string> = {
  inversion: '≤ 0',
  stable: '< 0.5',
  weakLapse: '0.5–0.6',
  moderateLapse: '0.6–0.8',
  steepLapse: '0.8–0.98',
  superadiabatic: '≥ 0.98',
};

export function LapseRateLegend() {
  const { t } = useTranslation('emagram');
  const chartColors = useWeatherChartColors();
  return (
    <View>
      <AppText variant="caption" weight="medium" color="textSecondary">
        {t('legend.title')}
      </AppText>
      <Row gap="xs" isWrapping>
        {LAPSE_RATE_CLASSES.map((name) => (
          <View key={name} accessible style={styles.entry}>
            <View style={styles.sample}>
              <View
                style={[
                  styles.line,
                  { height: lapseRateStrokeWidths[name], backgroundColor: chartColors.lapseRate[name] },
                ]}
              />
            </View>
            <AppText variant="caption" weight="bold">
              {t(`lapseRate.${name}`)}
            </AppText>
            <AppText variant="axisLabel" color="textSecondary">
              {RANGE_LABELS[name]}
            </AppText>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1, minWidth: 42, alignItems: 'center' },
  sample: { alignSelf: 'stretch', height: spacing.lg, justifyContent: 'center' },
  line: { marginHorizontal: 2, borderRadius: radius.pill },
});
