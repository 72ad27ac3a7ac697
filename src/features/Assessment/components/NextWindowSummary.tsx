import { assessComingDays, summariseDay, type AssessmentInputs, type ForecastRun, type Site } from '@favonio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useOverdueLabel } from '@/components/forecast/runLabels';
import { Row } from '@/components/Row';
import { Skeleton } from '@/components/states/Skeleton';
import { spacing } from '@/constants/layout';
import { useAssessmentInputs } from '@/core/models/Assessment/Assessment';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { useAssessmentTexts } from '../hooks/useAssessmentTexts';
import { SuitabilityCell } from './strip/SuitabilityCell';

/** The first day, and the first day that suits or, failing that, the first with a marginal window. */
function selectDays(site: Site, inputs: AssessmentInputs) {
  const days = assessComingDays(site, inputs).map(({ date, hours }) => ({ date, summary: summariseDay(hours) }));
  const bestDay =
    days.find(({ summary }) => summary.suitability === 'suitable') ??
    days.find(({ summary }) => summary.suitability === 'marginal');
  return days.filter((day, dayIndex) => dayIndex === 0 || day === bestDay);
}

function OverdueBadge({ run }: { run: ForecastRun }) {
  const label = useOverdueLabel(run);
  return label !== null && <Badge tone="warning" icon="clock" label={label} />;
}

export function NextWindowSummary({ site }: { site: Site }) {
  const { t } = useTranslation('assessment');
  const { formatDayName } = useFormatters();
  const { formatSummary } = useAssessmentTexts();
  const today = useToday();
  const { status, availableInputs, oldestRun } = useAssessmentInputs();
  const days = useMemo(() => selectDays(site, availableInputs), [site, availableInputs]);

  if (site.type !== 'takeoff') {
    return null;
  }
  if (status === 'loading') {
    return <Skeleton width="70%" height={18} />;
  }
  return (
    <Row gap="md" isWrapping style={styles.days}>
      {days.map(({ date, summary }) => (
        <Row key={date} style={styles.day}>
          <SuitabilityCell suitability={summary.suitability} />
          <AppText variant="bodySmall" weight="medium" style={styles.text}>
            {t('daySummary', { day: formatDayName(date, today), summary: formatSummary(summary) })}
          </AppText>
        </Row>
      ))}
      {oldestRun && <OverdueBadge run={oldestRun} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  days: { rowGap: spacing.xs },
  day: { flexShrink: 1, gap: 6 },
  text: { flexShrink: 1 },
});
