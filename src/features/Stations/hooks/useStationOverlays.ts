import { findLastStateChangeMs, type Position } from '@favonio/domain';
import { useMemo } from 'react';

import type { MapOverlay } from '@/components/map/MapOverlay';
import type { Resource } from '@/core/cache/Resource';
import { useStations } from '@/core/models/Station/Station';
import { useClockValue } from '@/hooks/useNowMs';

import { createStationFeatures } from '../map/createStationFeatures';
import { createSiteGrid } from '../map/pinPlacements';
import { STATION_IMAGES, STATION_LAYERS } from '../map/stationLayers';

interface StationOverlayOptions {
  isEnabled: boolean;
  /** The site pins that the arrows must not cover. Referentially stable. */
  sitePositions?: Position[];
}

/** The station pins. The overlay changes with a refresh, and when a reading turns stale or expires. */
export function useStationOverlays({ isEnabled, sitePositions }: StationOverlayOptions): Resource<MapOverlay[]> {
  const resource = useStations({ isEnabled });
  const stations = isEnabled ? resource.data : undefined;
  const stateTimeMs = useClockValue((nowMs) => findLastStateChangeMs(stations ?? [], nowMs));
  const siteGrid = useMemo(() => createSiteGrid(sitePositions ?? []), [sitePositions]);

  const overlays = useMemo((): MapOverlay[] | undefined => {
    if (!stations) {
      return isEnabled ? undefined : [];
    }
    const source = { type: 'geojson', data: createStationFeatures(stations, stateTimeMs, siteGrid) } as const;
    return [{ id: 'stations', source, layers: STATION_LAYERS, images: STATION_IMAGES, isPressable: true }];
  }, [isEnabled, stations, stateTimeMs, siteGrid]);

  return { ...resource, status: isEnabled ? resource.status : 'ready', data: overlays };
}
