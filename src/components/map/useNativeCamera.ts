import type { CameraRef, InitialViewState } from '@maplibre/maplibre-react-native';
import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_ANIMATION_MS, NO_PADDING } from './cameraMovement';
import { convertToLngLat, convertToLngLatBounds } from './mapCoordinates';
import type { CameraTarget } from './MapViewProps';

function createViewState(target: CameraTarget): InitialViewState {
  const padding = target.padding ?? NO_PADDING;
  if ('bounds' in target) {
    return { bounds: convertToLngLatBounds(target.bounds), bearing: 0, padding };
  }
  return { center: convertToLngLat(target.center), zoom: target.zoom, bearing: target.bearingDeg, padding };
}

/** The native camera throws or drops a movement until the style has loaded, so the latest one waits for `markReady`. */
export function useNativeCamera(initialCamera: CameraTarget) {
  const isMotionReduced = useReducedMotion();
  const [initialViewState] = useState(() => createViewState(initialCamera));
  const cameraRef = useRef<CameraRef>(null);
  const isReadyRef = useRef(false);
  const pendingTargetRef = useRef<CameraTarget | null>(null);

  function setCameraStop(target: CameraTarget, isAnimated: boolean) {
    const animation = isAnimated ? ({ duration: CAMERA_ANIMATION_MS, easing: 'ease' } as const) : { duration: 0 };
    void cameraRef.current?.setStop({ ...createViewState(target), ...animation });
  }

  function moveCamera(target: CameraTarget) {
    if (isReadyRef.current) {
      setCameraStop(target, !isMotionReduced);
    } else {
      pendingTargetRef.current = target;
    }
  }

  function markReady() {
    isReadyRef.current = true;
    if (pendingTargetRef.current) {
      setCameraStop(pendingTargetRef.current, false);
      pendingTargetRef.current = null;
    }
  }

  return { cameraRef, initialViewState, moveCamera, markReady };
}
