import { z } from 'zod';

import type { Logger } from '../../Logger';
import { ProviderError } from '../ProviderError';

interface ParseRowsOptions {
  feedName: string;
  logger: Logger | undefined;
}

/** Validates the structure around a feed's rows. */
export function parseEnvelope<Envelope>(body: unknown, schema: z.ZodType<Envelope>, feedName: string): Envelope {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ProviderError(`${feedName} has an unexpected structure: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Skips and logs invalid rows. Throws a ProviderError if no row is valid. */
export function parseRows<Row>(
  rows: unknown,
  rowSchema: z.ZodType<Row>,
  { feedName, logger }: ParseRowsOptions,
): Row[] {
  const results = parseEnvelope(rows, z.array(z.unknown()), feedName).map((row) => rowSchema.safeParse(row));
  const validRows = results.flatMap((result) => (result.success ? [result.data] : []));
  const firstError = results.find((result) => !result.success)?.error;
  const firstCause = firstError && z.prettifyError(firstError);

  if (validRows.length === 0) {
    throw new ProviderError(`${feedName} has no valid row among ${results.length}`, { cause: firstCause });
  }
  if (firstCause !== undefined) {
    logger?.warn('Skipped invalid rows', { feedName, skippedRowCount: results.length - validRows.length, firstCause });
  }
  return validRows;
}
