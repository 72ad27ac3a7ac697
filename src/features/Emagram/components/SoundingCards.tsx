import { calculateConvection, getSounding, type ProfileForecast } from '@favonio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { spacing } from '@/constants/layout';

import { calculateEmagramExtent } from './chart/createEmagramScales';
import { EmagramChart } from './chart/EmagramChart';
import { LapseRateLegend } from './LapseRateLegend';
import { SoundingMetrics } from './SoundingMetrics';

export function SoundingCards({ forecast, timeMs }: { forecast: ProfileForecast; timeMs: number }) {
  const { t } = useTranslation('emagram');
  const extent = useMemo(() => calculateEmagramExtent(forecast), [forecast]);
  const sounding = getSounding(forecast, timeMs);
  const convection = calculateConvection(sounding);
  return (
    <>
      <Card style={styles.metrics}>
        <SoundingMetrics sounding={sounding} convection={convection} />
      </Card>
      <Card style={styles.chart}>
        <EmagramChart sounding={sounding} convection={convection} extent={extent} />
        <Divider />
        <LapseRateLegend />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('legend.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingVertical: spacing.md },
  chart: { padding: spacing.md, gap: spacing.sm },
});
