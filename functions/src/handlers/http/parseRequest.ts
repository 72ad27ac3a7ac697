import type { z } from 'zod';

import { ServiceError } from '../../services/ServiceError';

/** Validates path or query parameters. A mismatch becomes HTTP 400 and names the parameter. */
export function parseRequest<Parameters>(schema: z.ZodType<Parameters>, input: unknown): Parameters {
  const result = schema.safeParse(input);
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ServiceError('invalidRequest', causes.join('; '));
  }
  return result.data;
}
