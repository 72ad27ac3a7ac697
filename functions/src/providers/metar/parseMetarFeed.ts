import { positionSchema, SECOND_MS, type Reading, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading } from '../stationFeeds/createReading';
import { altitudeSchema, knotsAsKmhSchema, stationNameSchema } from '../stationFeeds/feedSchemas';
import { parseRows } from '../stationFeeds/parseRows';
import type { StationFeed } from '../StationProvider';

export const METAR_SOURCE_ID = 'metar';

/** Matches the end of "Samedan Arpt, GR, CH". */
const NAME_SUFFIX_PATTERN = /\s*(Arpt)?,.*$/;

const reportSchema = positionSchema.extend({
  icaoId: z.string().regex(/^[A-Z0-9]{4}$/),
  name: stationNameSchema,
  elev: altitudeSchema,
  /** Epoch seconds. `reportTime` can be rounded up to the hour. */
  obsTime: z.int().nonnegative(),
  wdir: z.union([z.number(), z.literal('VRB').transform(() => null)]).nullish(),
  wspd: knotsAsKmhSchema.nullish(),
  wgst: knotsAsKmhSchema.nullish(),
  temp: z.number().nullish(),
  altim: z.number().nullish(),
});
type Report = z.infer<typeof reportSchema>;

function getStationId(report: Report): string {
  return `${METAR_SOURCE_ID}-${report.icaoId}`;
}

function convertToStation(report: Report): Station {
  return {
    id: getStationId(report),
    name: `${report.name.replace(NAME_SUFFIX_PATTERN, '')} (${report.icaoId})`,
    lat: report.lat,
    lon: report.lon,
    altitudeM: report.elev,
    source: METAR_SOURCE_ID,
  };
}

function convertToReading(report: Report): Reading | null {
  return createReading({
    stationId: getStationId(report),
    time: report.obsTime * SECOND_MS,
    windKmh: report.wspd,
    gustKmh: report.wgst,
    // Calm is reported as direction 0 with speed 0.
    dirDeg: report.wspd === 0 ? null : report.wdir,
    tempC: report.temp,
    pressureHpa: report.altim,
    pressureReduction: 'qnh',
    qnhHpa: report.altim,
  });
}

export function parseMetarFeed(body: unknown, logger?: Logger): StationFeed {
  const reports = parseRows(body, reportSchema, { feedName: 'METAR report list', logger });
  return {
    stations: reports.map(convertToStation),
    readings: reports.flatMap((report) => convertToReading(report) ?? []),
  };
}
