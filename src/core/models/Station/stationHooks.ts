import { decodeStations, type StationNetwork, type StationSource, type StationWithReading } from '@favonio/domain';
import { useCallback } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { stationsQuery } from './stationQueries';

/** Several components of a screen read the stations. They share one decoded list per response. */
const stationsByNetwork = new WeakMap<StationNetwork, StationWithReading[]>();

function getStations(network: StationNetwork): StationWithReading[] {
  const stations = stationsByNetwork.get(network) ?? decodeStations(network);
  stationsByNetwork.set(network, stations);
  return stations;
}

function getSources(network: StationNetwork): StationSource[] {
  return network.catalog.sources;
}

/** All stations, including silent ones and duplicates. */
export function useStations({ isEnabled = true } = {}): Resource<StationWithReading[]> {
  return useDerivedResource(useCachedQuery(stationsQuery, { isEnabled }), getStations);
}

/** The data is null for an unknown id. */
export function useStation(stationId: string): Resource<StationWithReading | null> {
  const findStation = useCallback(
    (stations: StationWithReading[]) => stations.find((station) => station.id === stationId) ?? null,
    [stationId],
  );
  return useDerivedResource(useStations(), findStation);
}

export function useStationSources(): Resource<StationSource[]> {
  return useDerivedResource(useCachedQuery(stationsQuery), getSources);
}
