import { adjustLimit, LIMIT_RANGES, type Limit, type LimitName } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/layout';
import { SuitabilityCell } from '@/features/Assessment/components/strip/SuitabilityCell';

import { Stepper } from './Stepper';

const THRESHOLDS = ['marginal', 'unsuitable'] as const;

const LIMIT_ICONS: Record<LimitName, IconName> = {
  meanKmh: 'wind',
  gustKmh: 'zap',
  gustSpreadKmh: 'activity',
  angleDeg: 'compass',
  upperWindKmh: 'chevrons-up',
  foehnHpa: 'alert-triangle',
};

interface LimitCardProps {
  name: LimitName;
  limit: Limit;
  onChange: (limit: Limit) => void;
}

export function LimitCard({ name, limit, onChange }: LimitCardProps) {
  const { t } = useTranslation('preferences');
  const range = LIMIT_RANGES[name];
  const title = t(`windLimits.limits.${name}.title`);
  const comparison = name === 'foehnHpa' ? 'from' : 'above';
  return (
    <Card>
      <SectionHeader icon={LIMIT_ICONS[name]} title={title} detail={t(`windLimits.limits.${name}.unit`)} />
      <Row style={styles.scale}>
        <SuitabilityCell suitability="suitable" style={{ flex: limit.marginal }} />
        <SuitabilityCell suitability="marginal" style={{ flex: limit.unsuitable - limit.marginal }} />
        <SuitabilityCell suitability="unsuitable" style={{ flex: range.max - limit.unsuitable }} />
      </Row>
      <Row justify="space-between" align="flex-end">
        {THRESHOLDS.map((threshold) => {
          const thresholdLabel = t(`windLimits.thresholds.${comparison}.${threshold}`);
          return (
            <View key={threshold} style={styles.threshold}>
              <AppText variant="bodySmall" color="textSecondary" align="center">
                {thresholdLabel}
              </AppText>
              <Stepper
                label={`${title}, ${thresholdLabel}`}
                value={limit[threshold]}
                range={range}
                onChange={(value) => onChange(adjustLimit(limit, threshold, value))}
              />
            </View>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 2 },
  threshold: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
});
