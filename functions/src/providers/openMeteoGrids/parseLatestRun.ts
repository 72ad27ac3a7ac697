import { z } from 'zod';

import { ProviderError } from '../ProviderError';

/** `reference_time` has seconds and `valid_times` have none. */
const utcTimeSchema = z
  .union([z.iso.datetime(), z.iso.datetime({ precision: -1 })])
  .transform((text) => Date.parse(text));

const latestRunSchema = z.object({
  completed: z.literal(true),
  reference_time: utcTimeSchema,
  valid_times: z.array(utcTimeSchema).min(1),
});

/** Parses a model's `latest.json`. */
export function parseLatestRun(body: unknown): { runTime: number; validTimes: number[] } {
  const result = latestRunSchema.safeParse(body);
  if (!result.success) {
    throw new ProviderError(`latest.json does not describe a complete run: ${z.prettifyError(result.error)}`);
  }
  const validTimes = [...new Set(result.data.valid_times)].sort((first, second) => first - second);
  return { runTime: result.data.reference_time, validTimes };
}
