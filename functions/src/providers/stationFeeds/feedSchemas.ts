import { epochMsSchema, idSchema, KMH_PER_KNOT, KMH_PER_METRE_PER_SECOND } from '@favonio/domain';
import { DateTime } from 'luxon';
import { z } from 'zod';

const MAX_NAME_LENGTH = 80;

export const isoTimeSchema = z
  .string()
  .transform((text) => DateTime.fromISO(text, { zone: 'utc' }).toMillis())
  .pipe(epochMsSchema);

export const metresPerSecondAsKmhSchema = z.number().transform((speed) => speed * KMH_PER_METRE_PER_SECOND);

export const knotsAsKmhSchema = z.number().transform((speed) => speed * KMH_PER_KNOT);

export const altitudeSchema = z.number().transform(Math.round).pipe(z.int()).nullable().default(null);

export const stationNameSchema = z
  .string()
  .trim()
  .min(1)
  .transform((name) => name.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH));

/** Converts "ST.ANTON/ARLBERG" to "St.Anton/Arlberg". */
export const upperCaseNameSchema = stationNameSchema.transform((name) =>
  name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (initial) => initial.toUpperCase()),
);

/** Converts a provider's station code to a station id. */
export function createStationIdSchema(sourceId: string) {
  return z
    .union([z.string().min(1), z.int()])
    .transform((code) => `${sourceId}-${code}`)
    .pipe(idSchema);
}
