import { z } from 'zod';

import { creditSchema, epochMsSchema } from '../common';
import { HOUR_MS } from '../time';

/** Suits a model that runs every 3 hours: publication and caching add up to 7 more. */
const DEFAULT_MAX_RUN_AGE_MS = 12 * HOUR_MS;

/** The origin of a forecast. */
export const forecastRunSchema = z.object({
  model: z.string(),
  /** The model's initialisation time, not the fetch time. */
  runTime: epochMsSchema,
  credit: creditSchema,
});
export type ForecastRun = z.infer<typeof forecastRunSchema>;

export function isRunOverdue(run: { runTime: number }, nowMs: number, maxRunAgeMs = DEFAULT_MAX_RUN_AGE_MS): boolean {
  return nowMs - run.runTime >= maxRunAgeMs;
}
