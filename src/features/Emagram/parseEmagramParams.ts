import { EMAGRAM_POINT_LIMITS, epochMsSchema, positionSchema } from '@favonio/domain';
import { z } from 'zod';

const emagramParamsSchema = positionSchema.extend({
  name: z.string().trim().min(1).max(EMAGRAM_POINT_LIMITS.maxNameLength).optional().catch(undefined),
  timeMs: epochMsSchema.optional().catch(undefined),
});
export type EmagramParams = z.infer<typeof emagramParamsSchema>;

/** The parameters can come from a link. Null without a valid position; an invalid `name` or `timeMs` is dropped. */
export function parseEmagramParams(params: unknown): EmagramParams | null {
  return emagramParamsSchema.safeParse(params).data ?? null;
}
