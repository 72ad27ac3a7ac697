import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { OverdueRunNotice } from '@/components/forecast/OverdueRunNotice';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { useAssessmentInputs } from '@/core/models/Assessment/Assessment';

import { HourGrid } from './HourGrid';
import { LimitsLink } from './LimitsLink';
import { SuitabilityLegend } from './strip/SuitabilityLegend';

function HourGridSkeleton() {
  return (
    <>
      <Skeleton height={32} />
      <Skeleton height={32} />
      <Skeleton height={32} />
      <Skeleton height={64} />
    </>
  );
}

export function WindByHourCard({ site }: { site: Site }) {
  const { t } = useTranslation('assessment');
  const resource = useAssessmentInputs();
  return (
    <Card>
      <SectionHeader icon="clock" title={t('windByHour')}>
        <LimitsLink />
      </SectionHeader>
      <AsyncPanel resource={resource} errorTitle={t('forecastError')} skeleton={<HourGridSkeleton />}>
        {(inputs) => (
          <>
            {resource.oldestRun && <OverdueRunNotice run={resource.oldestRun} />}
            <HourGrid site={site} inputs={inputs} />
            <SuitabilityLegend />
            {inputs.forecasts && <ForecastSource run={inputs.forecasts} justify="space-between" />}
          </>
        )}
      </AsyncPanel>
    </Card>
  );
}
