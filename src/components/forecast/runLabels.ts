import { DAY_MS, HOUR_MS, isRunOverdue, type ForecastRun } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useCurrentHourMs } from '@/hooks/useToday';

const MIN_AGE_IN_DAYS_MS = 2 * DAY_MS;

/** "ICON-EU · run Fri 05:00", or undefined until the forecast has loaded. */
export function useRunLabel(run: ForecastRun | undefined): string | undefined {
  const { t } = useTranslation('outlook');
  const { formatTime } = useFormatters();
  return run && t('run.label', { model: run.model, time: formatTime(run.runTime, 'weekdayAndTime') });
}

/** "Overdue · 14 h old", or null for a current run. */
export function useOverdueLabel(run: ForecastRun, maxRunAgeMs?: number): string | null {
  const { t } = useTranslation('outlook');
  const currentHourMs = useCurrentHourMs();
  if (!isRunOverdue(run, currentHourMs, maxRunAgeMs)) {
    return null;
  }
  const ageMs = currentHourMs - run.runTime;
  return ageMs < MIN_AGE_IN_DAYS_MS
    ? t('run.overdueHours', { hours: Math.floor(ageMs / HOUR_MS) })
    : t('run.overdueDays', { days: Math.floor(ageMs / DAY_MS) });
}
