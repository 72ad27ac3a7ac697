import { getZurichDate, HOUR_MS, type IsoDate } from '@favonio/domain';
import { useMemo } from 'react';

import { useClockValue } from './useNowMs';

/** The start of the current hour. */
export function useCurrentHourMs(): number {
  return useClockValue((nowMs) => Math.floor(nowMs / HOUR_MS) * HOUR_MS);
}

/** The current calendar day in Zurich. */
export function useToday(): IsoDate {
  const currentHourMs = useCurrentHourMs();
  return useMemo(() => getZurichDate(currentHourMs), [currentHourMs]);
}
