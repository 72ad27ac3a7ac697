import { getZurichDate } from '@favonio/domain';

import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

const NO_BREAK_SPACE = '\u00A0';

/** Formats "18:00" for today and "Sat 18:00" for a later day. */
export function useUpcomingTimeFormatter(): (timeMs: number) => string {
  const { formatTime } = useFormatters();
  const today = useToday();
  return (timeMs) =>
    formatTime(timeMs, getZurichDate(timeMs) === today ? 'time' : 'weekdayAndTime').replace(' ', NO_BREAK_SPACE);
}
