import { addDays, FLYING_HOURS, getZurichDateTime, type IsoDate } from '@favonio/domain';
import { useState } from 'react';

import { useCurrentHourMs, useToday } from '@/hooks/useToday';

/** The chosen day while it has not passed. Otherwise today, or tomorrow once today's flying hours have ended. */
export function useSelectedDate(): [IsoDate, (date: IsoDate) => void] {
  const today = useToday();
  const hasDayEnded = getZurichDateTime(useCurrentHourMs()).hour > Math.max(...FLYING_HOURS);
  const [requestedDate, setRequestedDate] = useState<IsoDate>();
  const defaultDate = hasDayEnded ? addDays(today, 1) : today;
  return [requestedDate && requestedDate >= today ? requestedDate : defaultDate, setRequestedDate];
}
