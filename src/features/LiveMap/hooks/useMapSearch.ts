import { calculateDistanceM, type Position, type Site, type StationWithReading } from '@favonio/domain';
import { sort } from 'd3-array';
import { useMemo } from 'react';

import { useSites } from '@/core/models/Site/Site';
import { useStations } from '@/core/models/Station/Station';
import { useSearch } from '@/hooks/useSearch';

const MAX_RESULT_COUNT = 20;

export type SearchResult = Site | StationWithReading;

function getName(result: SearchResult): string {
  return result.name;
}

/** The sites and stations that match `query`. While it is blank, those nearest to `center`. */
export function useMapSearch(query: string, center: Position | undefined) {
  const sites = useSites();
  const stations = useStations();
  // Equally good matches keep this order.
  const candidates = useMemo(() => {
    const entities = [...(sites.data ?? []), ...(stations.data ?? [])];
    return center ? sort(entities, (entity) => calculateDistanceM(center, entity)) : entities;
  }, [sites.data, stations.data, center]);
  const results = useSearch(candidates, query, getName).slice(0, MAX_RESULT_COUNT);
  return { results, sites, stations };
}
