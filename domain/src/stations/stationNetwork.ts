import { z } from 'zod';

import { decodeReading, readingTableSchema } from './readingTable';
import { stationSchema, stationSourceSchema, type StationWithReading } from './station';

const stationCatalogSchema = z.object({
  version: z.string(),
  sources: z.array(stationSourceSchema),
  stations: z.array(stationSchema),
});

/** The response to GET /stations. */
export const stationsResponseSchema = z.object({
  /** Omitted if the request's `catalogVersion` is the current one. */
  catalog: stationCatalogSchema.optional(),
  /** One row for each station of the catalog, in its order. */
  latestReadings: readingTableSchema,
});
export type StationsResponse = z.infer<typeof stationsResponseSchema>;
export type StationNetwork = Required<StationsResponse>;

export function decodeStations({ catalog, latestReadings }: StationNetwork): StationWithReading[] {
  return catalog.stations.map((station, stationIndex) => ({
    ...station,
    reading: decodeReading(latestReadings, stationIndex, station.id),
  }));
}
