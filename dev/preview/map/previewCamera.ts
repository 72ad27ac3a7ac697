import type { Map } from 'maplibre-gl';

import { CAMERA_ANIMATION_MS, NO_PADDING } from '@/components/map/cameraMovement';
import { convertToLngLat, convertToLngLatBounds, convertToPosition } from '@/components/map/mapCoordinates';
import type { CameraTarget, MapViewport } from '@/components/map/MapViewProps';

/** maplibre-gl skips the animation when the system reduces motion. */
export function movePreviewCamera(map: Map, target: CameraTarget, duration = CAMERA_ANIMATION_MS): void {
  const padding = target.padding ?? NO_PADDING;
  if ('bounds' in target) {
    map.setPadding(NO_PADDING).fitBounds(convertToLngLatBounds(target.bounds), { padding, duration, linear: true });
    return;
  }
  const { center, zoom = map.getZoom(), bearingDeg = map.getBearing() } = target;
  map.easeTo({ center: convertToLngLat(center), zoom, bearing: bearingDeg, padding, duration });
}

export function getPreviewViewport(map: Map): MapViewport {
  const bounds = map.getBounds();
  return {
    center: convertToPosition(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
    bounds: { west: bounds.getWest(), south: bounds.getSouth(), east: bounds.getEast(), north: bounds.getNorth() },
  };
}
