import { getDayCoverage, type AssessmentInputs, type IsoDate, type Position } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { OverdueRunNotice } from '@/components/forecast/OverdueRunNotice';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { spacing } from '@/constants/layout';
import { useAssessmentInputs } from '@/core/models/Assessment/Assessment';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDistance } from '@/utils/formatNumbers';

import { LimitsLink } from './LimitsLink';
import { Ranking } from './ranking/Ranking';

const DEFAULT_DISTANCE_M = 50_000;
const DISTANCES_M = [25_000, DEFAULT_DISTANCE_M, 100_000];

export function WhereToFly({ origin, date }: { origin: Position; date: IsoDate }) {
  const { t } = useTranslation('assessment');
  const { formatDate } = useFormatters();
  const resource = useAssessmentInputs();
  const forecasts = resource.data?.forecasts;
  const [maxDistanceM, setMaxDistanceM] = useState(DEFAULT_DISTANCE_M);
  const distanceOptions = [
    ...DISTANCES_M.map((value) => ({ value, label: formatDistance(value) })),
    { value: Infinity, label: t('ranking.anyDistance') },
  ];

  function renderRanking(inputs: AssessmentInputs) {
    const coverage = getDayCoverage(inputs, date);
    if (coverage !== 'forecast') {
      const icon = coverage === 'ended' ? 'sunset' : 'help-circle';
      return (
        <EmptyState icon={icon} title={t(`ranking.${coverage}.title`)} message={t(`ranking.${coverage}.message`)} />
      );
    }
    return (
      <>
        <SegmentedControl options={distanceOptions} selectedValue={maxDistanceM} onSelect={setMaxDistanceM} />
        <Ranking inputs={inputs} origin={origin} date={date} maxDistanceM={maxDistanceM} />
      </>
    );
  }

  return (
    <>
      <Row justify="space-between" align="baseline" isWrapping style={styles.heading}>
        <AppText role="heading" variant="titleLarge">
          {t('ranking.title')}
        </AppText>
        <AppText weight="bold" color="primaryText">
          {formatDate(date, 'weekdayAndDate')}
        </AppText>
      </Row>
      <Card>
        {resource.oldestRun && <OverdueRunNotice run={resource.oldestRun} />}
        <AsyncPanel resource={resource} errorTitle={t('forecastError')} skeleton={<SkeletonRows rowCount={4} />}>
          {renderRanking}
        </AsyncPanel>
      </Card>
      <Row justify="center">
        <LimitsLink />
      </Row>
      {forecasts && <ForecastSource run={forecasts} />}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('ranking.disclaimer')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm, rowGap: 0 },
});
