import type { ForecastRun } from '@favonio/domain';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { CreditLink } from '../CreditLink';
import { Row } from '../Row';
import { useOverdueLabel, useRunLabel } from './runLabels';

interface ForecastSourceProps {
  run: ForecastRun;
  /** The age from which the run is marked overdue. The default suits a model that runs every 3 hours. */
  maxRunAgeMs?: number;
  justify?: 'center' | 'flex-start' | 'space-between';
}

/** Model, run time and credit, which every forecast shows. */
export function ForecastSource({ run, maxRunAgeMs, justify = 'center' }: ForecastSourceProps) {
  const runLabel = useRunLabel(run);
  const overdueLabel = useOverdueLabel(run, maxRunAgeMs);
  return (
    <Row justify={justify} isWrapping style={styles.source}>
      {overdueLabel !== null && <Badge tone="warning" icon="clock" label={overdueLabel} />}
      <AppText variant="caption" color="textSecondary">
        {runLabel}
      </AppText>
      <CreditLink credit={run.credit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  source: { flexShrink: 1, rowGap: 2 },
});
