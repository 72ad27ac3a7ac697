import {
  getZurichDate,
  getZurichDateTime,
  getZurichTimeMs,
  listProfileDates,
  STRONGEST_THERMAL_HOUR,
  type IsoDate,
  type ProfileForecast,
} from '@favonio/domain';
import { useState } from 'react';

import { useCurrentHourMs } from '@/hooks/useToday';

const EVENING_HOUR = 19;

export interface HourSelection {
  timeMs: number;
  date: IsoDate;
  firstTimeMs: number;
  lastTimeMs: number;
  dates: IsoDate[];
  selectTime: (timeMs: number) => void;
  /** Keeps the clock hour. */
  selectDate: (date: IsoDate) => void;
}

/** Early afternoon, the current hour once that has passed, and tomorrow from the evening on. */
function getDefaultTimeMs(currentHourMs: number): number {
  const now = getZurichDateTime(currentHourMs);
  const day = now.hour >= EVENING_HOUR ? now.plus({ days: 1 }) : now;
  return Math.max(currentHourMs, day.set({ hour: STRONGEST_THERMAL_HOUR }).toMillis());
}

/** Selects among the hours that have not passed. Null if there are none. */
export function useHourSelection(forecast: ProfileForecast | undefined, initialTimeMs?: number): HourSelection | null {
  const currentHourMs = useCurrentHourMs();
  const [requestedTimeMs, setRequestedTimeMs] = useState(initialTimeMs);
  const targetTimeMs = requestedTimeMs ?? getDefaultTimeMs(currentHourMs);
  const times = (forecast?.soundings ?? []).map(({ time }) => time).filter((time) => time >= currentHourMs);
  const [firstTimeMs] = times;
  if (!forecast || firstTimeMs === undefined) {
    return null;
  }
  const timeMs = times.findLast((time) => time <= targetTimeMs) ?? firstTimeMs;
  return {
    timeMs,
    date: getZurichDate(timeMs),
    firstTimeMs,
    lastTimeMs: Math.max(...times),
    dates: listProfileDates(forecast, getZurichDate(firstTimeMs)),
    selectTime: setRequestedTimeMs,
    selectDate: (date) => setRequestedTimeMs(getZurichTimeMs(date, getZurichDateTime(timeMs).hour)),
  };
}
