import { KMH_PER_METRE_PER_SECOND, SECOND_MS } from '@favonio/domain';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { ProviderError } from '../ProviderError';

const MAX_UNIX_TIME_SECONDS = 2 ** 32;
const MAX_UTC_OFFSET_SECONDS = 14 * 60 * 60;

/** Unix seconds, or an ISO 8601 date or time at the response's UTC offset. */
const timeSchema = z.union([z.int().min(0).max(MAX_UNIX_TIME_SECONDS), z.iso.date(), z.iso.datetime({ local: true })]);
/** A value that is not a number counts as missing. */
const columnSchema = z.array(z.number().nullable().catch(null));
const tableSchema = z.looseObject({ time: z.array(timeSchema) });
const unitsSchema = z.record(z.string(), z.string());

const locationSchema = z.object({
  elevation: z.number().nullable(),
  utc_offset_seconds: z.int().min(-MAX_UTC_OFFSET_SECONDS).max(MAX_UTC_OFFSET_SECONDS),
  hourly: tableSchema.default({ time: [] }),
  hourly_units: unitsSchema.default({}),
  daily: tableSchema.default({ time: [] }),
  daily_units: unitsSchema.default({}),
});

export interface ForecastRow {
  time: number;
  /** Null for a variable that is absent or has no value. Speeds are in km/h. */
  getValue(variable: string): number | null;
}

export interface ForecastLocation {
  elevationM: number | null;
  /** One offset applies to the whole response, even across a clock change. */
  utcOffsetMs: number;
  hourly: ForecastRow[];
  daily: ForecastRow[];
}

export function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown, inputName: string): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ProviderError(`Open-Meteo ${inputName} is invalid: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function parseTimeMs(time: number | string, utcOffsetMs: number): number {
  return typeof time === 'number' ? time * SECOND_MS : DateTime.fromISO(time, { zone: 'utc' }).toMillis() - utcOffsetMs;
}

function parseRows(table: z.infer<typeof tableSchema>, units: Record<string, string>, utcOffsetMs: number) {
  const { time: times, ...variables } = table;
  const columns = parseWithSchema(z.record(z.string(), columnSchema.length(times.length)), variables, 'variable');
  return times.map((time, rowIndex): ForecastRow => ({
    time: parseTimeMs(time, utcOffsetMs),
    getValue(variable) {
      const value = columns[variable]?.[rowIndex] ?? null;
      return value !== null && units[variable] === 'm/s' ? value * KMH_PER_METRE_PER_SECOND : value;
    },
  }));
}

export function parseLocation(body: unknown): ForecastLocation {
  const location = parseWithSchema(locationSchema, body, 'forecast');
  const utcOffsetMs = location.utc_offset_seconds * SECOND_MS;
  return {
    elevationM: location.elevation,
    utcOffsetMs,
    hourly: parseRows(location.hourly, location.hourly_units, utcOffsetMs),
    daily: parseRows(location.daily, location.daily_units, utcOffsetMs),
  };
}

/** The response is an object for one position, and an array in the order of the request for several. */
export function parseLocations(body: unknown): ForecastLocation[] {
  return Array.isArray(body) ? body.map(parseLocation) : [parseLocation(body)];
}
