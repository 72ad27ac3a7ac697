import { KMH_PER_METRE_PER_SECOND, positionSchema, type Reading, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading, type ReadingInput } from '../stationFeeds/createReading';
import { altitudeSchema, createStationIdSchema, isoTimeSchema, upperCaseNameSchema } from '../stationFeeds/feedSchemas';
import { parseEnvelope, parseRows } from '../stationFeeds/parseRows';

export const SOUTH_TYROL_SOURCE_ID = 'southtyrol';

const CONVERSION_BY_SENSOR_TYPE = new Map<string, { fieldName: keyof Reading; factor: number }>([
  ['WG', { fieldName: 'windKmh', factor: KMH_PER_METRE_PER_SECOND }],
  ['WG.BOE', { fieldName: 'gustKmh', factor: KMH_PER_METRE_PER_SECOND }],
  ['WR', { fieldName: 'dirDeg', factor: 1 }],
  ['LT', { fieldName: 'tempC', factor: 1 }],
  ['LF', { fieldName: 'humidityPct', factor: 1 }],
  ['LD.RED', { fieldName: 'pressureHpa', factor: 1 }],
]);

/** The feature's geometry is in EPSG:25832, so the position comes from the properties. */
const stationFeatureSchema = z.object({
  properties: z.object({
    SCODE: createStationIdSchema(SOUTH_TYROL_SOURCE_ID),
    NAME_D: upperCaseNameSchema,
    LAT: positionSchema.shape.lat,
    LONG: positionSchema.shape.lon,
    ALT: altitudeSchema,
  }),
});

/** A sensor without a value has neither DATE nor VALUE. */
const sensorRowSchema = z.object({
  SCODE: createStationIdSchema(SOUTH_TYROL_SOURCE_ID),
  TYPE: z.string(),
  DATE: z
    .string()
    .transform((text) => text.replace('CEST', '+02:00').replace('CET', '+01:00'))
    .pipe(isoTimeSchema)
    .optional(),
  VALUE: z.number().optional(),
});

/** The list includes river gauges, which never give a reading. */
export function parseSouthTyrolStations(body: unknown, logger?: Logger): Station[] {
  const feedName = 'South Tyrol station list';
  const { features } = parseEnvelope(body, z.object({ features: z.unknown() }), feedName);
  return parseRows(features, stationFeatureSchema, { feedName, logger }).map(({ properties }) => ({
    id: properties.SCODE,
    name: properties.NAME_D,
    lat: properties.LAT,
    lon: properties.LONG,
    altitudeM: properties.ALT,
    source: SOUTH_TYROL_SOURCE_ID,
  }));
}

/** Combines the sensor rows of one station and one time, so that an old value never gets a newer sensor's time. */
export function parseSouthTyrolReadings(body: unknown, logger?: Logger): Reading[] {
  const rows = parseRows(body, sensorRowSchema, { feedName: 'South Tyrol sensor list', logger });
  const inputsByKey = new Map<string, ReadingInput>();
  for (const { SCODE: stationId, TYPE: sensorType, DATE: time, VALUE: value } of rows) {
    const conversion = CONVERSION_BY_SENSOR_TYPE.get(sensorType);
    if (conversion && time !== undefined && value !== undefined) {
      const key = `${stationId} ${time}`;
      inputsByKey.set(key, {
        ...inputsByKey.get(key),
        stationId,
        time,
        [conversion.fieldName]: value * conversion.factor,
      });
    }
  }
  return [...inputsByKey.values()].flatMap(
    (input) => createReading({ ...input, pressureReduction: 'providerReduced' }) ?? [],
  );
}
