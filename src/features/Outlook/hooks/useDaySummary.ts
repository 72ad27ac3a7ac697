import { getDayWeather, type OutlookDay } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useWindFormatter } from '@/hooks/useWindFormatter';
import { formatNumber } from '@/utils/formatNumbers';

/** A day's bars in words, for screen readers. */
export function useDaySummary(day: OutlookDay): string {
  const { t } = useTranslation('outlook');
  const { formatDate } = useFormatters();
  const formatWind = useWindFormatter();
  return t('daySummary', {
    date: formatDate(day.date, 'weekdayAndDate'),
    weather: t(`weather.${getDayWeather(day)}`),
    sunshine: formatNumber(day.sunshinePct),
    precipitation: formatNumber(day.precipProbPct),
    wind: formatWind(day.upperWind),
  });
}
