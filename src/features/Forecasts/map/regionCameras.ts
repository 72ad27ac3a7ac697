import type { ForecastRegion } from '@favonio/domain';

import type { CameraTarget, MapViewProps } from '@/components/map/MapViewProps';

/** Leaves room to pan the edges of the Europe field out from under the controls. */
export const CAMERA_LIMITS: Pick<MapViewProps, 'minZoom' | 'maxZoom' | 'maxBounds'> = {
  minZoom: 1.8,
  maxZoom: 10,
  maxBounds: { west: -31, south: -25, east: 41, north: 80 },
};

/** The padding is about the height of the controls above and below the map. */
export const REGION_CAMERAS: Record<ForecastRegion, CameraTarget> = {
  europe: {
    bounds: { west: -13, south: 39, east: 23, north: 60 },
    padding: { top: 130, right: 0, bottom: 130, left: 0 },
  },
  regional: {
    bounds: { west: 5.9, south: 45.8, east: 10.4, north: 47.8 },
    padding: { top: 90, right: 0, bottom: 250, left: 0 },
  },
};
