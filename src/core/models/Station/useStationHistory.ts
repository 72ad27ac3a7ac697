import { decodeReadingHistory, mergeReadings, type Reading, type ReadingTable } from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { useStation } from './stationHooks';
import { createStationHistoryQuery } from './stationQueries';

/** The last 24 hours, oldest first. It includes the latest reading, which refreshes more often than the history. */
export function useStationHistory(stationId: string): Resource<Reading[]> {
  const latestReading = useStation(stationId).data?.reading;
  const decodeHistory = useCallback(
    (table: ReadingTable) =>
      mergeReadings(decodeReadingHistory(table, stationId), latestReading ? [latestReading] : []),
    [stationId, latestReading],
  );
  return useDerivedResource(useCachedQuery(createStationHistoryQuery(stationId)), decodeHistory);
}
