import { epochMsSchema, type Reading } from '@favonio/domain';
import { DateTime } from 'luxon';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading } from '../stationFeeds/createReading';
import { createStationIdSchema } from '../stationFeeds/feedSchemas';
import { parseRows } from '../stationFeeds/parseRows';
import { METEOSWISS_SOURCE_ID, optionalNumberCellSchema, parseCsvRecords } from './meteoSwissCsv';

const rowSchema = z.object({
  'Station/Location': createStationIdSchema(METEOSWISS_SOURCE_ID),
  Date: z
    .string()
    .transform((text) => DateTime.fromFormat(text, 'yyyyMMddHHmm', { zone: 'utc' }).toMillis())
    .pipe(epochMsSchema),
  fu3010z0: optionalNumberCellSchema,
  fu3010z1: optionalNumberCellSchema,
  dkl010z0: optionalNumberCellSchema,
  tre200s0: optionalNumberCellSchema,
  ure200s0: optionalNumberCellSchema,
  pp0qffs0: optionalNumberCellSchema,
  pp0qnhs0: optionalNumberCellSchema,
  fu3towz0: optionalNumberCellSchema,
  fu3towz1: optionalNumberCellSchema,
  dv1towz0: optionalNumberCellSchema,
  ta1tows0: optionalNumberCellSchema,
  uretows0: optionalNumberCellSchema,
});
type Row = z.infer<typeof rowSchema>;

/** All three values come from one anemometer: the tower's only if the 10 m mast reports nothing. */
function selectWind(row: Row) {
  const mastWind = { windKmh: row.fu3010z0, gustKmh: row.fu3010z1, dirDeg: row.dkl010z0 };
  const towerWind = { windKmh: row.fu3towz0, gustKmh: row.fu3towz1, dirDeg: row.dv1towz0 };
  return Object.values(mastWind).some((value) => typeof value === 'number') ? mastWind : towerWind;
}

/** Only low stations have a QFF. The station pressure (QFE) is never used. */
function selectPressure(row: Row): Partial<Reading> {
  return typeof row.pp0qffs0 === 'number'
    ? { pressureHpa: row.pp0qffs0, pressureReduction: 'qff' }
    : { pressureHpa: row.pp0qnhs0, pressureReduction: 'qnh' };
}

function convertRow(row: Row): Reading | null {
  return createReading({
    stationId: row['Station/Location'],
    time: row.Date,
    ...selectWind(row),
    ...selectPressure(row),
    tempC: row.tre200s0 ?? row.ta1tows0,
    humidityPct: row.ure200s0 ?? row.uretows0,
    qnhHpa: row.pp0qnhs0,
  });
}

/** Parses VQHA80.csv, which has the latest 10-minute values of all stations. */
export function parseMeteoSwissReadings(csvText: string, logger?: Logger): Reading[] {
  const rows = parseRows(parseCsvRecords(csvText), rowSchema, { feedName: 'MeteoSwiss VQHA80', logger });
  return rows.flatMap((row) => convertRow(row) ?? []);
}
