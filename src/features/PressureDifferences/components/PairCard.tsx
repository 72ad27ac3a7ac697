import type { CurrentPairMeasurement, StalePairMeasurement, StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import type { MeasuredPair } from '../hooks/usePressureDifferences';
import { formatDifference, formatHeadline, formatStaleCause, formatSubtraction } from '../pairTexts';
import { PairNote } from './PairNote';
import { PairTrend } from './PairTrend';

function CurrentDifference({ pair, measurement }: { pair: StationPair; measurement: CurrentPairMeasurement }) {
  const { t } = useTranslation('pressure');
  const { tone, color, icon } = thresholdLevelStyles[measurement.thresholdLevel];
  const levelLabel = t(`level.${measurement.thresholdLevel}`, { threshold: pair.thresholdsHpa.possible });
  return (
    <>
      <AppText role="heading" variant="titleSmall">
        {formatHeadline(t, pair.pairType, measurement)}
      </AppText>
      <Row>
        <Row isWrapping style={styles.filling}>
          <AppText weight="medium" color="textSecondary">
            {formatSubtraction(measurement.names)}
          </AppText>
          <Badge label={levelLabel} tone={tone} icon={icon} />
        </Row>
        <Metric value={formatDifference(measurement)} unit="hPa" variant="metricLarge" color={color} />
      </Row>
      <PairTrend pair={pair} color={color} />
      {measurement.pressureReduction === 'providerReduced' && <PairNote icon="info" text={t('approximate')} />}
    </>
  );
}

function StaleDifference({ pair, measurement }: { pair: StationPair; measurement: StalePairMeasurement }) {
  const { t } = useTranslation('pressure');
  const formatters = useFormatters();
  const { names, cause } = measurement;
  return (
    <>
      <AppText role="heading" variant="titleSmall">
        {formatStaleCause(t, formatters, measurement)}
      </AppText>
      <Row>
        <AppText weight="medium" color="textSecondary" style={styles.filling}>
          {formatSubtraction(names)}
        </AppText>
        <AppText variant="metricLarge" color="textSecondary">
          {MISSING_VALUE}
        </AppText>
        <AppText weight="bold" color="textSecondary">
          {t('stale.label')}
        </AppText>
      </Row>
      {cause.type === 'oldReading' && <PairTrend pair={pair} color="textSecondary" />}
      <PairNote icon="clock" text={t(`stale.${cause.type}.hint`)} />
    </>
  );
}

export function PairCard({ pair, measurement }: MeasuredPair) {
  return (
    <Card role="group" aria-label={pair.label} style={styles.card}>
      {measurement.status === 'current' ? (
        <CurrentDifference pair={pair} measurement={measurement} />
      ) : (
        <StaleDifference pair={pair} measurement={measurement} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  filling: { flex: 1 },
});
