import { getZurichDateTime, HOUR_MS } from '@favonio/domain';

export interface TimeTick {
  timeMs: number;
  isMidnight: boolean;
}

/** The instants from `startMs` to `endMs` at which Zurich's clock time is a multiple of `stepMinutes`. */
export function createTimeTicks(startMs: number, endMs: number, stepMinutes: number): TimeTick[] {
  const firstMidnight = getZurichDateTime(startMs).startOf('day');
  // Starts one hour early, because the day of a clock change has 23 or 25 hours.
  const skippedMinutes = Math.max(0, Math.floor((startMs - firstMidnight.toMillis()) / HOUR_MS) - 1) * 60;
  const ticks: TimeTick[] = [];
  for (let minute = skippedMinutes - (skippedMinutes % stepMinutes); ; minute += stepMinutes) {
    // `set` counts in clock time and overflows into the following hours and days.
    const tickTime = firstMidnight.set({ minute });
    const timeMs = tickTime.toMillis();
    if (!tickTime.isValid || timeMs > endMs) {
      return ticks;
    }
    if (timeMs >= startMs && !ticks.some((tick) => tick.timeMs === timeMs)) {
      ticks.push({ timeMs, isMidnight: tickTime.hour === 0 && tickTime.minute === 0 });
    }
  }
}
