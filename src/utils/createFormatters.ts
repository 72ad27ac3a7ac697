import {
  DAY_MS,
  getCompassPoint,
  getZurichDate,
  getZurichDateTime,
  getZurichTimeMs,
  MINUTE_MS,
  type CompassPoint,
  type IsoDate,
} from '@favonio/domain';
import type { TFunction } from 'i18next';
import { Duration } from 'luxon';

import type { common } from '@/locales/en';

type DatePattern = keyof typeof common.datePatterns;

export type Formatters = ReturnType<typeof createFormatters>;

/** Formatters that depend on the language. All times are in Europe/Zurich. */
export function createFormatters(t: TFunction) {
  function formatTime(timeMs: number, pattern: DatePattern = 'time'): string {
    return getZurichDateTime(timeMs).toFormat(t(`datePatterns.${pattern}`), { locale: t('locale') });
  }

  function formatDate(date: IsoDate, pattern: DatePattern = 'date'): string {
    return formatTime(getZurichTimeMs(date), pattern);
  }

  /** "Today", or the weekday. */
  function formatDayName(date: IsoDate, today: IsoDate, pattern: DatePattern = 'weekday'): string {
    return date === today ? t('time.today') : formatDate(date, pattern);
  }

  /** The clock time, with the date unless it is today: an old time must not read as a recent one. */
  function formatPastTime(timeMs: number, today: IsoDate): string {
    return formatTime(timeMs, getZurichDate(timeMs) === today ? 'time' : 'timeAndDate');
  }

  /** "6 min", "2 h 5 min" or "3 days". */
  function formatDuration(durationMs: number): string {
    const { days, hours, minutes } = Duration.fromMillis(durationMs).shiftTo('days', 'hours', 'minutes', 'seconds');
    if (days > 0) {
      return t('time.days', { count: days });
    }
    return hours > 0 ? t('time.hoursAndMinutes', { hours, minutes }) : t('time.minutes', { minutes });
  }

  function formatAge(ageMs: number): string {
    if (ageMs >= DAY_MS) {
      return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    }
    return ageMs < MINUTE_MS ? t('time.justNow') : t('time.ago', { duration: formatDuration(ageMs) });
  }

  function formatCompassPoint(point: CompassPoint): string {
    return t(`compass.${point}`);
  }

  function formatDirection(dirDeg: number): string {
    return formatCompassPoint(getCompassPoint(dirDeg));
  }

  return {
    formatTime,
    formatDate,
    formatDayName,
    formatPastTime,
    formatDuration,
    formatAge,
    formatCompassPoint,
    formatDirection,
  };
}
