import { z } from 'zod';

import { positionSchema } from '../geometry';

export const isolinesSchema = z.object({
  /** Coordinates are [lon, lat]. */
  lines: z.array(z.object({ value: z.number(), coordinates: z.array(z.tuple([z.number(), z.number()])) })),
  pressureCenters: z.array(positionSchema.extend({ type: z.enum(['high', 'low']) })),
});
export type Isolines = z.infer<typeof isolinesSchema>;
