import { COUNTRY_BOUNDS, type Position } from '@favonio/domain';
import { useRef, useState } from 'react';

import type { CameraTarget, MapViewHandle, MapViewport } from '@/components/map/MapViewProps';

import { FLYING_AREA_ZOOM } from '../map/cameraLimits';
import { getStoredCamera, storeCamera } from '../stores/cameraStore';

const COUNTRY_CAMERA: CameraTarget = { bounds: COUNTRY_BOUNDS };

export type LiveMapCamera = ReturnType<typeof useLiveMapCamera>['camera'];

/** Starts where the pilot left the map. */
export function useLiveMapCamera() {
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() => getStoredCamera() ?? COUNTRY_CAMERA);
  const [viewport, setViewport] = useState<MapViewport | null>(null);

  function moveCamera(target: CameraTarget) {
    mapRef.current?.moveCamera(target);
  }

  function showPosition(center: Position) {
    moveCamera({ center, zoom: Math.max(viewport?.zoom ?? 0, FLYING_AREA_ZOOM) });
  }

  function handleViewportChange(nextViewport: MapViewport) {
    setViewport(nextViewport);
    storeCamera(nextViewport);
  }

  const camera = { viewport, moveCamera, showPosition, showCountry: () => moveCamera(COUNTRY_CAMERA) };
  return { mapRef, initialCamera, handleViewportChange, camera };
}
