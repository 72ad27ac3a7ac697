import {
  getZurichTimeMs,
  listProfileDates,
  WINDGRAM_HOURS,
  type IsoDate,
  type ProfileForecast,
  type Site,
} from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { Skeleton } from '@/components/states/Skeleton';
import { radius, size } from '@/constants/layout';
import { useProfileForecast } from '@/core/models/PointForecast/PointForecast';
import { DaySelector } from '@/features/Emagram/components/DaySelector';
import { ExpiredForecast } from '@/features/Emagram/components/ExpiredForecast';
import { useCurrentHourMs, useToday } from '@/hooks/useToday';

import { WINDGRAM_HEIGHT } from './WindgramChart';
import { WindgramDay } from './WindgramDay';

/** Starts with the first day whose hours have not all passed. */
function WindgramDays({ site, forecast }: { site: Site; forecast: ProfileForecast }) {
  const currentHourMs = useCurrentHourMs();
  const dates = listProfileDates(forecast, useToday());
  const [requestedDate, setRequestedDate] = useState<IsoDate>();
  const selectedDate =
    dates.find((date) => date === requestedDate) ??
    dates.find((date) => getZurichTimeMs(date, WINDGRAM_HOURS.last) >= currentHourMs);

  if (selectedDate === undefined) {
    return <ExpiredForecast />;
  }
  return (
    <>
      <DaySelector dates={dates} selectedDate={selectedDate} onSelect={setRequestedDate} />
      <WindgramDay site={site} forecast={forecast} date={selectedDate} />
    </>
  );
}

export function WindgramCard({ site }: { site: Site }) {
  const { t } = useTranslation(['windgram', 'emagram']);
  const profile = useProfileForecast(site);
  const skeleton = (
    <>
      <Skeleton height={size.touchTarget} borderRadius={radius.button} />
      <Skeleton height={WINDGRAM_HEIGHT} />
      <Skeleton width="70%" height={14} />
    </>
  );
  return (
    <Card>
      <SectionHeader icon="bar-chart-2" title={t('title')} detail={t('units')} />
      <AsyncPanel resource={profile} errorTitle={t('emagram:loadFailed')} skeleton={skeleton}>
        {(forecast) => <WindgramDays site={site} forecast={forecast} />}
      </AsyncPanel>
    </Card>
  );
}
