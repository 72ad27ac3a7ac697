import {
  calculatePairSeries,
  getPairMeasurement,
  type PairMeasurement,
  type PairSeriesPoint,
  type StationPair,
} from '@favonio/domain';
import { useMemo } from 'react';

import { mergeResourceStates, type Resource } from '@/core/cache/Resource';
import { useNowMs } from '@/hooks/useNowMs';

import { useStations } from './stationHooks';
import { useStationHistory } from './useStationHistory';

/** The pair's measured difference. It turns stale as time passes, also offline. */
export function usePairMeasurement(pair: StationPair | undefined): Resource<PairMeasurement> {
  const stations = useStations();
  const nowMs = useNowMs();
  return { ...stations, data: pair && stations.data && getPairMeasurement(pair, stations.data, nowMs) };
}

/** North minus south over the last 24 hours, oldest first. */
export function usePairSeries(pair: StationPair): Resource<PairSeriesPoint[]> {
  const north = useStationHistory(pair.northStationId);
  const south = useStationHistory(pair.southStationId);
  const data = useMemo(
    () => north.data && south.data && calculatePairSeries(north.data, south.data),
    [north.data, south.data],
  );
  return { ...mergeResourceStates([north, south]), data };
}
