import {
  createAirspaceIndex,
  findAirspaceVolumes,
  findNearestQnh,
  findWildlifeZonesNear,
  STANDARD_QNH_HPA,
  type Airspace,
  type AirspaceIndex,
  type AirspaceVolume,
  type IsoDate,
  type NearbyWildlifeZone,
  type Position,
  type ZoneManifest,
} from '@favonio/domain';
import { useCallback, useMemo } from 'react';

import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useNowMs } from '@/hooks/useNowMs';

import { useStations } from '../Station/Station';
import { airspacesQuery, wildlifeZonesQuery, type ZoneDataset } from './zoneQueries';

/** The airspace above one point, with the values from which its altitudes were computed. */
export interface PointAirspace {
  volumes: AirspaceVolume[];
  manifest: ZoneManifest;
  terrainHeightM: number | null;
  /** Null without a current reading. Flight levels then assume STANDARD_QNH_HPA. */
  measuredQnhHpa: number | null;
}

/** One index per version of a dataset, shared by all components. */
const indexesByZones = new WeakMap<Airspace[], AirspaceIndex>();

function getZoneIndex(zones: Airspace[]): AirspaceIndex {
  const index = indexesByZones.get(zones) ?? createAirspaceIndex(zones);
  indexesByZones.set(zones, index);
  return index;
}

function useNearestQnhHpa({ lat, lon }: Position): number | null {
  const stations = useStations().data;
  const nowMs = useNowMs();
  return useMemo(
    () => findNearestQnh(stations ?? [], { lat, lon }, nowMs)?.qnhHpa ?? null,
    [stations, lat, lon, nowMs],
  );
}

export function useAirspaceVolumes(
  { lat, lon }: Position,
  terrainHeightM: number | null,
  date: IsoDate,
): Resource<PointAirspace> {
  const measuredQnhHpa = useNearestQnhHpa({ lat, lon });
  const findVolumes = useCallback(
    ({ zones, ...manifest }: ZoneDataset) => {
      const query = { position: { lat, lon }, date, terrainHeightM, qnhHpa: measuredQnhHpa ?? STANDARD_QNH_HPA };
      return { volumes: findAirspaceVolumes(getZoneIndex(zones), query), manifest, terrainHeightM, measuredQnhHpa };
    },
    [lat, lon, date, terrainHeightM, measuredQnhHpa],
  );
  return useDerivedResource(useCachedQuery(airspacesQuery), findVolumes);
}

export function useNearbyWildlifeZones(
  { lat, lon }: Position,
  date: IsoDate,
): Resource<{ zones: NearbyWildlifeZone[]; manifest: ZoneManifest }> {
  const findZones = useCallback(
    ({ zones, ...manifest }: ZoneDataset) => ({
      zones: findWildlifeZonesNear(getZoneIndex(zones), { lat, lon }, date),
      manifest,
    }),
    [lat, lon, date],
  );
  return useDerivedResource(useCachedQuery(wildlifeZonesQuery), findZones);
}
