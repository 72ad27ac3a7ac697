import { positionSchema, type Reading, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading } from '../stationFeeds/createReading';
import {
  altitudeSchema,
  createStationIdSchema,
  isoTimeSchema,
  metresPerSecondAsKmhSchema,
  stationNameSchema,
} from '../stationFeeds/feedSchemas';
import { parseRows } from '../stationFeeds/parseRows';

export const SLF_SOURCE_ID = 'slf';

const stationRowSchema = positionSchema.extend({
  code: createStationIdSchema(SLF_SOURCE_ID),
  label: stationNameSchema,
  elevation: altitudeSchema,
});

const measurementRowSchema = z.object({
  station_code: createStationIdSchema(SLF_SOURCE_ID),
  measure_date: isoTimeSchema,
  VW_30MIN_MEAN: metresPerSecondAsKmhSchema.nullish(),
  VW_30MIN_MAX: metresPerSecondAsKmhSchema.nullish(),
  DW_30MIN_MEAN: z.number().nullish(),
  TA_30MIN_MEAN: z.number().nullish(),
  RH_30MIN_MEAN: z.number().nullish(),
});

export function parseSlfStations(body: unknown, logger?: Logger): Station[] {
  return parseRows(body, stationRowSchema, { feedName: 'SLF station list', logger }).map((row) => ({
    id: row.code,
    name: row.label,
    lat: row.lat,
    lon: row.lon,
    altitudeM: row.elevation,
    source: SLF_SOURCE_ID,
  }));
}

export function parseSlfReadings(body: unknown, logger?: Logger): Reading[] {
  return parseRows(body, measurementRowSchema, { feedName: 'SLF measurement list', logger }).flatMap(
    (row) =>
      createReading({
        stationId: row.station_code,
        time: row.measure_date,
        windKmh: row.VW_30MIN_MEAN,
        gustKmh: row.VW_30MIN_MAX,
        dirDeg: row.DW_30MIN_MEAN,
        tempC: row.TA_30MIN_MEAN,
        humidityPct: row.RH_30MIN_MEAN,
      }) ?? [],
  );
}
