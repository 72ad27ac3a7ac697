import {
  rankRepresentativeStations,
  getReadingState,
  selectWindStations,
  type Site,
  type StationWithReading,
  type WindStation,
} from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useNowMs } from '@/hooks/useNowMs';

import { useStations } from '../Station/Station';

/** The station whose current wind best stands for the site's. The data is null if there is none. */
export function useRepresentativeStation(site: Site): Resource<WindStation | null> {
  const nowMs = useNowMs();
  const rankStations = useCallback(
    (stations: StationWithReading[]) => rankRepresentativeStations(site, stations),
    [site],
  );
  const candidates = useDerivedResource(useStations(), rankStations);
  const station = selectWindStations(candidates.data ?? [], nowMs).find(
    ({ reading }) => getReadingState(reading, nowMs) === 'current',
  );
  return { ...candidates, data: candidates.data && (station ?? null) };
}
