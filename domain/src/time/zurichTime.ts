import { DateTime } from 'luxon';

import type { IsoDate } from '../common';

/** All days and clock times use this zone, whatever the device's zone is. */
export const TIME_ZONE = 'Europe/Zurich';

function formatIsoDate(dateTime: DateTime): IsoDate {
  const date = dateTime.toISODate();
  if (date === null) {
    throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation ?? dateTime.invalidReason}`);
  }
  return date;
}

/** Zone conversion is slow on Hermes: keep it out of per-site and per-station loops. */
export function getZurichDateTime(timeMs: number): DateTime {
  return DateTime.fromMillis(timeMs, { zone: TIME_ZONE });
}

export function getZurichDate(timeMs: number): IsoDate {
  return formatIsoDate(getZurichDateTime(timeMs));
}

/** The instant at which clocks in Zurich show `hour`:00 on `date`. */
export function getZurichTimeMs(date: IsoDate, hour = 0): number {
  return DateTime.fromISO(date, { zone: TIME_ZONE }).set({ hour }).toMillis();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }));
}
