import { isInsideBounds, positionSchema, type Reading, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading } from '../stationFeeds/createReading';
import {
  altitudeSchema,
  createStationIdSchema,
  isoTimeSchema,
  metresPerSecondAsKmhSchema,
  upperCaseNameSchema,
} from '../stationFeeds/feedSchemas';
import { parseEnvelope, parseRows } from '../stationFeeds/parseRows';
import { STATION_BOUNDS } from '../stationFeeds/stationBounds';

export const GEOSPHERE_SOURCE_ID = 'geosphere';

const stationRowSchema = positionSchema.extend({
  id: createStationIdSchema(GEOSPHERE_SOURCE_ID),
  name: upperCaseNameSchema.transform((name) => name.replace(' (Automat)', '')),
  altitude: altitudeSchema,
  is_active: z.boolean(),
});

const speedSeriesSchema = z.object({ data: z.array(metresPerSecondAsKmhSchema.nullable()) }).optional();
const seriesSchema = z.object({ data: z.array(z.number().nullable()) }).optional();

const parametersSchema = z.object({
  FF: speedSeriesSchema,
  FFX: speedSeriesSchema,
  DD: seriesSchema,
  TL: seriesSchema,
  RF: seriesSchema,
  PRED: seriesSchema,
});

export const GEOSPHERE_PARAMETER_NAMES = Object.keys(parametersSchema.shape);

const featureSchema = z.object({
  properties: z.object({ station: createStationIdSchema(GEOSPHERE_SOURCE_ID), parameters: parametersSchema }),
});

const featureCollectionSchema = z.object({ timestamps: z.array(isoTimeSchema), features: z.unknown() });

/** The active stations inside STATION_BOUNDS. */
export function parseGeoSphereStations(body: unknown, logger?: Logger): Station[] {
  const feedName = 'GeoSphere station list';
  const { stations } = parseEnvelope(body, z.object({ stations: z.unknown() }), feedName);
  return parseRows(stations, stationRowSchema, { feedName, logger })
    .filter((row) => row.is_active && isInsideBounds(row, STATION_BOUNDS))
    .map(({ id, name, lat, lon, altitude }) => ({
      id,
      name,
      lat,
      lon,
      altitudeM: altitude,
      source: GEOSPHERE_SOURCE_ID,
    }));
}

/** All stations share one `timestamps` array, and their series are padded with null. Padding gives no reading. */
export function parseGeoSphereReadings(body: unknown, logger?: Logger): Reading[] {
  const feedName = 'GeoSphere feature collection';
  const { timestamps, features } = parseEnvelope(body, featureCollectionSchema, feedName);
  return parseRows(features, featureSchema, { feedName, logger }).flatMap(({ properties: { station, parameters } }) =>
    timestamps.flatMap(
      (time, timeIndex) =>
        createReading({
          stationId: station,
          time,
          windKmh: parameters.FF?.data[timeIndex],
          gustKmh: parameters.FFX?.data[timeIndex],
          dirDeg: parameters.DD?.data[timeIndex],
          tempC: parameters.TL?.data[timeIndex],
          humidityPct: parameters.RF?.data[timeIndex],
          pressureHpa: parameters.PRED?.data[timeIndex],
          pressureReduction: 'providerReduced',
        }) ?? [],
    ),
  );
}
