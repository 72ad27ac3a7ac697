import { getPairNames, type FoehnPairForecast, type PairNames } from '@favonio/domain';

import type { Resource } from '@/core/cache/Resource';
import { useStations } from '@/core/models/Station/Station';
import { useStationPairs } from '@/core/models/StationPair/StationPair';

import { useCurrentFoehnForecast } from './useCurrentFoehnForecast';

export interface NamedPairForecast extends FoehnPairForecast {
  names: PairNames;
}

/** Selects the main pair if `pairId` is absent or names no Föhn pair. */
export function useFoehnScreen(pairId: string | undefined) {
  const forecast = useCurrentFoehnForecast();
  const stations = useStations().data ?? [];
  const foehnPairs = useStationPairs().data?.filter((pair) => pair.pairType === 'foehn') ?? [];

  const pairForecasts = (forecast.data?.pairs ?? []).map((pairForecast) => ({
    ...pairForecast,
    names: getPairNames(pairForecast.pair, stations),
  }));
  const selected = pairForecasts.find(({ pair }) => pair.id === pairId) ?? pairForecasts[0] ?? null;
  const selectedForecast: Resource<NamedPairForecast | null> = { ...forecast, data: forecast.data && selected };
  // The measurement has its own source, so it is shown without a forecast too.
  const measuredPair = selected?.pair ?? foehnPairs.find((pair) => pair.id === pairId) ?? foehnPairs[0];

  return { run: forecast.data, pairForecasts, selectedForecast, measuredPair };
}
