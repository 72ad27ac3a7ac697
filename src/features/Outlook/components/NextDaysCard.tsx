import { OUTLOOK_MAX_RUN_AGE_MS, selectOutlookDays, type Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ForecastSource } from '@/components/forecast/ForecastSource';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { radius } from '@/constants/layout';
import { useOutlookForecast } from '@/core/models/PointForecast/PointForecast';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useToday } from '@/hooks/useToday';

import { NextDayTile } from './NextDayTile';

const DAY_COUNT = 3;

export function NextDaysCard({ site }: { site: Site }) {
  const { t } = useTranslation('outlook');
  const navigation = useAppNavigation();
  const outlook = useOutlookForecast(site);
  const today = useToday();
  const openOutlook = () => navigation.popTo('Tabs', { screen: 'Outlook', params: { siteId: site.id } });
  const skeleton = (
    <Row justify="space-between">
      {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
        <Skeleton key={dayIndex} width="31%" height={108} borderRadius={radius.input} />
      ))}
    </Row>
  );

  return (
    <Card>
      <SectionHeader icon="calendar" title={t('nextDays.title')} detail={t('nextDays.detail')} />
      <AsyncPanel resource={outlook} errorTitle={t('loadFailed')} skeleton={skeleton}>
        {(forecast) => (
          <>
            <Row align="stretch">
              {selectOutlookDays(forecast, today, DAY_COUNT).map((day) => (
                <NextDayTile key={day.date} day={day} onPress={openOutlook} />
              ))}
            </Row>
            <ForecastSource run={forecast} maxRunAgeMs={OUTLOOK_MAX_RUN_AGE_MS} justify="space-between" />
          </>
        )}
      </AsyncPanel>
    </Card>
  );
}
