import type { StationWithReading } from '@favonio/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { writeSourceSnapshot } from '@functions/repositories/stations/sourceSnapshotRepository';

import { TEST_STATION_SOURCE } from '../fixtures/createTestStation';

/** Stores stations with their latest readings as one source's snapshot. */
export function storeTestStations(
  firestore: Firestore,
  stations: StationWithReading[],
  source = TEST_STATION_SOURCE,
): Promise<void> {
  return writeSourceSnapshot(firestore, {
    source,
    sortIndex: 0,
    stations,
    listedStationIds: stations.map((station) => station.id),
    stationsFetchedAtMs: 0,
    etag: null,
  });
}
