import { isInsideBounds, roundToDecimals, type Reading, type Station } from '@favonio/domain';
import { z } from 'zod';

import type { Logger } from '../../Logger';
import { createReading } from '../stationFeeds/createReading';
import { createStationIdSchema, isoTimeSchema, stationNameSchema } from '../stationFeeds/feedSchemas';
import { parseEnvelope, parseRows } from '../stationFeeds/parseRows';
import { STATION_BOUNDS } from '../stationFeeds/stationBounds';
import type { StationFeed } from '../StationProvider';

export const OPENWINDMAP_SOURCE_ID = 'openwindmap';

const FEED_NAME = 'OpenWindMap sensor list';
const DEMO_NAME_PATTERN = /(^|\s)(test|d[eé]mo)(\s|$)/i;
/** About 10 m, which is the accuracy of a sensor's GPS fix. */
const POSITION_DECIMAL_COUNT = 4;

const sensorSchema = z.object({
  id: createStationIdSchema(OPENWINDMAP_SOURCE_ID),
  meta: z.object({ name: stationNameSchema }),
  location: z.object({
    latitude: z.number().nullish(),
    longitude: z.number().nullish(),
    success: z.boolean().nullish(),
  }),
  status: z.object({ state: z.string().nullish() }),
  measurements: z.object({
    date: isoTimeSchema.nullable(),
    wind_heading: z.number().nullish(),
    wind_speed_avg: z.number().nullish(),
    wind_speed_max: z.number().nullish(),
  }),
});
type Sensor = z.infer<typeof sensorSchema>;

/** Null for a sensor that is switched off, a demo, without a GPS fix, or outside STATION_BOUNDS. */
function convertToStation({ id, meta: { name }, location, status }: Sensor): Station | null {
  const { latitude, longitude, success } = location;
  if (!success || !latitude || !longitude || status.state === 'off' || DEMO_NAME_PATTERN.test(name)) {
    return null;
  }
  const lat = roundToDecimals(latitude, POSITION_DECIMAL_COUNT);
  const lon = roundToDecimals(longitude, POSITION_DECIMAL_COUNT);
  const station = { id, name, lat, lon, altitudeM: null, source: OPENWINDMAP_SOURCE_ID };
  return isInsideBounds(station, STATION_BOUNDS) ? station : null;
}

function convertToReading({ id, measurements }: Sensor): Reading | null {
  if (measurements.date === null) {
    return null;
  }
  return createReading({
    stationId: id,
    time: measurements.date,
    windKmh: measurements.wind_speed_avg,
    gustKmh: measurements.wind_speed_max,
    dirDeg: measurements.wind_heading,
  });
}

export function parseOpenWindMapFeed(body: unknown, logger?: Logger): StationFeed {
  const { data } = parseEnvelope(body, z.object({ data: z.unknown() }), FEED_NAME);
  const entries = parseRows(data, sensorSchema, { feedName: FEED_NAME, logger }).flatMap((sensor) => {
    const station = convertToStation(sensor);
    return station ? { station, reading: convertToReading(sensor) } : [];
  });
  return { stations: entries.map(({ station }) => station), readings: entries.flatMap(({ reading }) => reading ?? []) };
}
