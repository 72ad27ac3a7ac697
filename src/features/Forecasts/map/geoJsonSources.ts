import type { Bounds } from '@favonio/domain';
import type { Feature, Geometry } from 'geojson';

import { getImageCorners } from '@/components/map/mapCoordinates';
import type { MapSource } from '@/components/map/MapOverlay';

export function createFeatureSource(features: Feature[]): MapSource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function createGeometrySource(geometry: Geometry): MapSource {
  return createFeatureSource([{ type: 'Feature', geometry, properties: {} }]);
}

export function createBoundsRing(bounds: Bounds): number[][] {
  const corners = getImageCorners(bounds);
  return [...corners, corners[0]];
}
