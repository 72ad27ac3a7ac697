import type { CurrentPairMeasurement, StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { SummaryTile } from '@/components/SummaryTile';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import { usePressureDifferences } from '../hooks/usePressureDifferences';
import { formatDifference, formatSubtraction } from '../pairTexts';
import { PairSparkline } from './PairSparkline';

function CurrentValue({ pair, measurement }: { pair: StationPair; measurement: CurrentPairMeasurement }) {
  const { t } = useTranslation('pressure');
  const { formatTime } = useFormatters();
  const { names, higherPressureSide, thresholdLevel, measuredAtMs } = measurement;
  const { color } = thresholdLevelStyles[thresholdLevel];
  const comparison = higherPressureSide ? t('higher', { name: names[higherPressureSide] }) : t('equal');
  return (
    <>
      <Row gap="xs" justify="space-between" style={styles.valueRow}>
        <Metric value={formatDifference(measurement)} unit="hPa" variant="metricLarge" color={color} />
        <PairSparkline pair={pair} thresholdLevel={thresholdLevel} />
      </Row>
      <AppText variant="caption" color="textSecondary">{`${comparison} · ${formatTime(measuredAtMs)}`}</AppText>
    </>
  );
}

function MissingValue({ reason }: { reason: string }) {
  return (
    <>
      <AppText variant="metricLarge" color="textSecondary">
        {MISSING_VALUE}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {reason}
      </AppText>
    </>
  );
}

/** The main pair's measured difference, for the map's bottom card. */
export function MainPairSummary() {
  const { t } = useTranslation('pressure');
  const navigation = useAppNavigation();
  const { data, status } = usePressureDifferences().measuredPairs;
  const mainPair = data?.[0];
  return (
    <SummaryTile
      title={mainPair ? formatSubtraction(mainPair.measurement.names) : t('shortTitle')}
      isLoading={status === 'loading'}
      accessibilityHint={t('openHint')}
      onPress={() => navigation.navigate('PressureDifferences')}
    >
      {mainPair?.measurement.status === 'current' ? (
        <CurrentValue pair={mainPair.pair} measurement={mainPair.measurement} />
      ) : (
        <MissingValue reason={t(mainPair ? 'stale.label' : 'unavailable')} />
      )}
    </SummaryTile>
  );
}

const styles = StyleSheet.create({
  valueRow: { overflow: 'hidden' },
});
