import { MINUTE_MS } from '@favonio/domain';
import pLimit from 'p-limit';

import { describeError } from '@functions/describeError';
import type { ScheduledJob } from '@functions/handlers/schedules/ScheduledJob';

/** Leaves two of the emulator's four request slots to the app. */
const MAX_CONCURRENT_JOB_COUNT = 2;

async function triggerJob(functionsUrl: string, jobName: string): Promise<void> {
  try {
    const response = await fetch(`${functionsUrl}/${jobName}-0`, { method: 'POST' });
    if (!response.ok) {
      console.error(`Scheduled function ${jobName} returned HTTP ${response.status}.`);
    }
  } catch (error) {
    console.error(`Scheduled function ${jobName} failed: ${describeError(error)}`);
  }
}

/**
 * Replaces Cloud Scheduler, which the emulator lacks. Resolves after each job has run once; interval jobs then repeat.
 */
export async function startScheduler(functionsUrl: string, jobs: ScheduledJob[]): Promise<void> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_JOB_COUNT);

  async function runJob(job: ScheduledJob): Promise<void> {
    await limitConcurrency(() => triggerJob(functionsUrl, job.name));
    if ('intervalMinutes' in job.schedule) {
      setTimeout(() => void runJob(job), job.schedule.intervalMinutes * MINUTE_MS);
    }
  }

  // The first job ingests the stations, whose positions the forecast jobs read.
  await Promise.all(jobs.slice(0, 1).map(runJob));
  await Promise.all(jobs.slice(1).map(runJob));
}
