import { TIME_ZONE } from '@favonio/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import type { ScheduledJob } from './ScheduledJob';

export function createScheduledFunction({ schedule, timeoutSeconds, memory, run }: ScheduledJob) {
  return onSchedule(
    {
      schedule: 'dailyAt' in schedule ? `every day ${schedule.dailyAt}` : `every ${schedule.intervalMinutes} minutes`,
      timeZone: TIME_ZONE,
      timeoutSeconds,
      memory,
      // One instance with one request at a time: invocations of a job never overlap.
      maxInstances: 1,
      concurrency: 1,
    },
    () => run(),
  );
}
