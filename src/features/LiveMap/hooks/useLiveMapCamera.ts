import { COUNTRY_BOUNDS, positionSchema, type Position } from '@favonio/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CameraTarget, MapViewHandle, MapViewport } from '@/components/map/MapViewProps';
import type { TabScreenProps } from '@/core/navigation/routes';

import { FLYING_AREA_ZOOM } from '../map/cameraLimits';
import { getStoredCamera, storeCamera } from '../stores/cameraStore';

const COUNTRY_CAMERA: CameraTarget = { bounds: COUNTRY_BOUNDS };

export type LiveMapCamera = ReturnType<typeof useLiveMapCamera>['camera'];

/** Starts where the pilot left the map, and follows the route's `lat` and `lon`. */
export function useLiveMapCamera({ route, navigation }: TabScreenProps<'LiveMap'>) {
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

  // The parameters are cleared so that the same position can be requested again.
  const showRoutePosition = useEffectEvent((position: Position) => {
    showPosition(position);
    navigation.setParams({ lat: undefined, lon: undefined });
  });

  useEffect(() => {
    const position = positionSchema.safeParse(route.params).data;
    if (position) {
      showRoutePosition(position);
    }
  }, [route.params]);

  const camera = { viewport, moveCamera, showPosition, showCountry: () => moveCamera(COUNTRY_CAMERA) };
  return { mapRef, initialCamera, handleViewportChange, camera };
}
