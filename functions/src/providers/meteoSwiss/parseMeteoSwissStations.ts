import { positionSchema, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { altitudeSchema, createStationIdSchema, stationNameSchema } from '../stationFeeds/feedSchemas';
import { parseRows } from '../stationFeeds/parseRows';
import { METEOSWISS_SOURCE_ID, numberCellSchema, optionalNumberCellSchema, parseCsvRecords } from './meteoSwissCsv';

const EXPOSURE_BY_EXPOSITION = new Map<string, Station['exposure']>([
  ['plain', 'plain'],
  ['valley', 'valley'],
  ['basin', 'valley'],
  ['pass', 'pass'],
  ['crest', 'crest'],
]);

const rowSchema = z.object({
  station_abbr: createStationIdSchema(METEOSWISS_SOURCE_ID),
  station_name: stationNameSchema,
  station_coordinates_wgs84_lat: numberCellSchema.pipe(positionSchema.shape.lat),
  station_coordinates_wgs84_lon: numberCellSchema.pipe(positionSchema.shape.lon),
  station_height_masl: optionalNumberCellSchema.pipe(altitudeSchema),
  station_exposition_en: z.string().default(''),
});

function getExposure(exposition: string): Station['exposure'] {
  return exposition.endsWith('slope') ? 'slope' : EXPOSURE_BY_EXPOSITION.get(exposition);
}

export function parseMeteoSwissStations(csvText: string, logger?: Logger): Station[] {
  return parseRows(parseCsvRecords(csvText), rowSchema, { feedName: 'MeteoSwiss station list', logger }).map((row) => ({
    id: row.station_abbr,
    name: row.station_name,
    lat: row.station_coordinates_wgs84_lat,
    lon: row.station_coordinates_wgs84_lon,
    altitudeM: row.station_height_masl,
    source: METEOSWISS_SOURCE_ID,
    exposure: getExposure(row.station_exposition_en),
  }));
}
