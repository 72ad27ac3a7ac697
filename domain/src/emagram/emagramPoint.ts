import { z } from 'zod';

import { idSchema } from '../common';
import { positionSchema } from '../geometry';

export const EMAGRAM_POINT_LIMITS = { minNameLength: 2, maxNameLength: 80 } as const;

export const emagramPointInputSchema = positionSchema.extend({
  name: z.string().trim().min(EMAGRAM_POINT_LIMITS.minNameLength).max(EMAGRAM_POINT_LIMITS.maxNameLength),
});

export const emagramPointSchema = emagramPointInputSchema.extend({ id: idSchema });
export type EmagramPoint = z.infer<typeof emagramPointSchema>;
