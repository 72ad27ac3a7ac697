import type { CurrentPairMeasurement, StationPair } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Metric } from '@/components/Metric';
import { Row } from '@/components/Row';
import { LoadingState } from '@/components/states/LoadingState';
import { Skeleton } from '@/components/states/Skeleton';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/layout';
import { thresholdLevelStyles } from '@/constants/thresholdLevelStyles';
import type { Resource } from '@/core/cache/Resource';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import { usePressureDifferences, type MeasuredPair } from '../hooks/usePressureDifferences';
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

function MainPairValue({ measuredPairs: { data, status } }: { measuredPairs: Resource<MeasuredPair[]> }) {
  const { t } = useTranslation('pressure');
  const mainPair = data?.[0];
  if (mainPair?.measurement.status === 'current') {
    return <CurrentValue pair={mainPair.pair} measurement={mainPair.measurement} />;
  }
  if (status === 'loading') {
    return (
      <LoadingState>
        <Skeleton width="65%" height={24} />
        <Skeleton width="90%" height={12} />
      </LoadingState>
    );
  }
  return <MissingValue reason={t(mainPair ? 'stale.label' : 'unavailable')} />;
}

/** The main pair's measured difference, for the map's bottom card. */
export function MainPairSummary() {
  const { t } = useTranslation('pressure');
  const navigation = useAppNavigation();
  const { measuredPairs } = usePressureDifferences();
  const names = measuredPairs.data?.[0]?.measurement.names;
  return (
    <Touchable
      accessibilityHint={t('openHint')}
      style={styles.summary}
      onPress={() => navigation.navigate('PressureDifferences')}
    >
      <Row gap="xs">
        <AppText variant="overline" color="textSecondary" style={styles.title}>
          {names ? formatSubtraction(names) : t('shortTitle')}
        </AppText>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </Row>
      <MainPairValue measuredPairs={measuredPairs} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2, paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
  title: { flex: 1 },
  valueRow: { overflow: 'hidden' },
});
