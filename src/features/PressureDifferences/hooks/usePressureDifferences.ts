import {
  getPairMeasurement,
  type PairMeasurement,
  type Station,
  type StationPair,
  type StationSource,
} from '@favonio/domain';
import { min } from 'd3-array';

import { mergeResourceStates, type Resource } from '@/core/cache/Resource';
import { useStations, useStationSources } from '@/core/models/Station/Station';
import { useStationPairs } from '@/core/models/StationPair/StationPair';
import { useNowMs } from '@/hooks/useNowMs';

export interface MeasuredPair {
  pair: StationPair;
  measurement: PairMeasurement;
}

interface PressureDifferences {
  measuredPairs: Resource<MeasuredPair[]>;
  /** The time of the oldest current measurement. */
  measuredAtMs: number | undefined;
  creditTexts: string[];
  nowMs: number;
}

function listCreditTexts(pairs: StationPair[], stations: Station[], sources: StationSource[]): string[] {
  const stationIds = new Set(pairs.flatMap((pair) => [pair.northStationId, pair.southStationId]));
  const sourceIds = new Set(stations.filter(({ id }) => stationIds.has(id)).map((station) => station.source));
  return sources.filter(({ id }) => sourceIds.has(id)).map((source) => source.credit.text);
}

export function usePressureDifferences(): PressureDifferences {
  const pairsResource = useStationPairs();
  const stationsResource = useStations();
  const sources = useStationSources().data;
  const nowMs = useNowMs();

  const pairs = pairsResource.data;
  const stations = stationsResource.data;
  const data = stations && pairs?.map((pair) => ({ pair, measurement: getPairMeasurement(pair, stations, nowMs) }));
  // The list of pairs rarely changes. Once it is stored, only the readings decide how old the screen is.
  const state = pairs ? stationsResource : mergeResourceStates([pairsResource, stationsResource]);

  return {
    measuredPairs: { ...state, data },
    measuredAtMs: min(data ?? [], ({ measurement }) =>
      measurement.status === 'current' ? measurement.measuredAtMs : null,
    ),
    creditTexts: listCreditTexts(pairs ?? [], stations ?? [], sources ?? []),
    nowMs,
  };
}
