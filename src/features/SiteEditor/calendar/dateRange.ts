import type { IsoDate } from '@favonio/domain';

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

/** Moves one bound to `date`. The other follows where the range would be reversed. */
export function moveRangeBound({ start, end }: DateRange, bound: keyof DateRange, date: IsoDate): DateRange {
  if (bound === 'start') {
    return { start: date, end: date > end ? date : end };
  }
  return { start: date < start ? date : start, end: date };
}
