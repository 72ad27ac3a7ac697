import { MINUTE_MS, type Reading, type Station } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';

const MAX_FUTURE_OFFSET_MS = 10 * MINUTE_MS;

function listStationIds(readings: Reading[]): string[] {
  return [...new Set(readings.map((reading) => reading.stationId))];
}

/** Groups readings by station id. Skips and logs those of an unlisted station or with a time in the future. */
export function groupReadings(
  { clock, logger }: ServiceContext,
  stations: Station[],
  readings: Reading[],
): Map<string, Reading[]> {
  const readingsByStationId = new Map<string, Reading[]>(stations.map((station) => [station.id, []]));
  const maxTimeMs = clock.getNowMs() + MAX_FUTURE_OFFSET_MS;
  for (const reading of readings.filter(({ time }) => time <= maxTimeMs)) {
    readingsByStationId.get(reading.stationId)?.push(reading);
  }

  const unlistedReadings = readings.filter(({ stationId }) => !readingsByStationId.has(stationId));
  if (unlistedReadings.length > 0) {
    logger.warn('Skipped readings of unlisted stations', { stationIds: listStationIds(unlistedReadings) });
  }
  const futureReadings = readings.filter(({ time }) => time > maxTimeMs);
  if (futureReadings.length > 0) {
    logger.warn('Skipped readings with a future time', { stationIds: listStationIds(futureReadings) });
  }
  return readingsByStationId;
}
