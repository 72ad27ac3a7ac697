import { FORECAST_PRODUCTS, isRunOverdue, type ForecastProductId, type ForecastRun } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useOverdueLabel, useRunLabel } from '@/components/forecast/runLabels';
import { Row } from '@/components/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';

interface TimeHeadingProps {
  productId: ForecastProductId;
  run: ForecastRun;
  time: number;
}

/** The frame's time, with the model run or the age of the radar scan. */
export function TimeHeading(props: TimeHeadingProps) {
  const { formatTime } = useFormatters();
  return (
    <Row justify="space-between" align="baseline" isWrapping style={styles.heading}>
      <AppText role="heading" variant="titleMedium" weight="black" style={styles.time}>
        {formatTime(props.time, 'weekdayDateAndTime')}
      </AppText>
      {props.productId === 'radar' ? <RadarSource {...props} /> : <ModelSource {...props} />}
    </Row>
  );
}

function ModelSource({ productId, run }: TimeHeadingProps) {
  const label = useRunLabel(run);
  const overdueLabel = useOverdueLabel(run, FORECAST_PRODUCTS[productId].maxRunAgeMs);
  return <SourceLabels label={label} overdueLabel={overdueLabel} />;
}

function RadarSource({ run, time }: TimeHeadingProps) {
  const { t } = useTranslation('forecasts');
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  const isOverdue = isRunOverdue(run, nowMs, FORECAST_PRODUCTS.radar.maxRunAgeMs);
  return (
    <SourceLabels
      label={formatAge(nowMs - time)}
      overdueLabel={isOverdue ? t('timeline.radarOverdue', { age: formatAge(nowMs - run.runTime) }) : null}
    />
  );
}

function SourceLabels({ label, overdueLabel }: { label: string | undefined; overdueLabel: string | null }) {
  return (
    <>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      {overdueLabel !== null && <Badge tone="warning" icon="clock" label={overdueLabel} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 2 },
  time: { fontVariant: ['tabular-nums'] },
});
