import { z } from 'zod';

import { epochMsSchema, idSchema } from '../common';

/** How a pressure was reduced to sea level. The methods differ by up to 4 hPa. */
export const PRESSURE_REDUCTIONS = ['qff', 'qnh', 'providerReduced'] as const;
export type PressureReduction = (typeof PRESSURE_REDUCTIONS)[number];

/** An absent value is null, never 0. */
export const readingSchema = z.object({
  stationId: idSchema,
  /** The measurement time, not the fetch time. */
  time: epochMsSchema,
  windKmh: z.number().nonnegative().nullable(),
  gustKmh: z.number().nonnegative().nullable(),
  dirDeg: z.int().min(0).max(360).nullable(),
  tempC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  pressureHpa: z.number().nullable(),
  pressureReduction: z.enum(PRESSURE_REDUCTIONS).nullable(),
  /** For converting flight levels, whatever `pressureReduction` is. */
  qnhHpa: z.number().nullable(),
});
export type Reading = z.infer<typeof readingSchema>;
