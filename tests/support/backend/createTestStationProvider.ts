import type { StationWithReading } from '@favonio/domain';

import type { StationProvider } from '@functions/providers/StationProvider';

import { TEST_STATION_SOURCE } from '../fixtures/createTestStation';

/** A provider whose feed has these stations and their readings. */
export function createTestStationProvider(
  stations: StationWithReading[],
  sourceId = TEST_STATION_SOURCE.id,
): StationProvider {
  return {
    source: { ...TEST_STATION_SOURCE, id: sourceId },
    pollIntervalMs: 0,
    fetchFeed: async () => ({ stations, readings: stations.flatMap((station) => station.reading ?? []) }),
  };
}
