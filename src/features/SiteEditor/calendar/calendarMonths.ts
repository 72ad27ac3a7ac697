import { addDays, type IsoDate } from '@favonio/domain';
import { range } from 'd3-array';
import { DateTime } from 'luxon';

const DAYS_PER_WEEK = 7;

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: IsoDate, monthOffset = 0): IsoDate {
  const monthStart = DateTime.fromISO(date, { zone: 'utc' }).startOf('month').plus({ months: monthOffset });
  return monthStart.toFormat('yyyy-MM-dd', { numberingSystem: 'latn' });
}

/** The weeks that overlap a month, each from Monday to Sunday. */
export function listMonthWeeks(monthStart: IsoDate): IsoDate[][] {
  const firstDay = DateTime.fromISO(monthStart, { zone: 'utc' });
  const leadingDayCount = firstDay.weekday - 1;
  return range(-leadingDayCount, firstDay.endOf('month').day, DAYS_PER_WEEK).map((weekOffset) =>
    range(DAYS_PER_WEEK).map((dayIndex) => addDays(monthStart, weekOffset + dayIndex)),
  );
}
