import 'maplibre-gl/dist/maplibre-gl.css';

import type { Map } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';

import { BACKGROUND_LAYER_ID, getBackgroundColor } from '@/components/map/mapStyle';
import type { CameraTarget, MapViewProps } from '@/components/map/MapViewProps';
import { useServices } from '@/core/services/ServicesContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

import { createPreviewMap } from './createPreviewMap';
import { listenToIdleState } from './listenToIdleState';
import { movePreviewCamera } from './previewCamera';
import { usePreviewOverlays } from './usePreviewOverlays';

const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const { functionsUrl } = useServices();
  const backgroundColor = getBackgroundColor(useIsDarkTheme());
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<Map | null>(null);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const areOverlaysMounted = usePreviewOverlays(loadedMap, props.overlays);
  const getProps = useEffectEvent(() => props);

  // A hidden screen has no size in a browser, so the camera could not fit any bounds.
  const isVisible = useIsScreenVisible();
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) {
    setHasBeenVisible(true);
  }

  useImperativeHandle(ref, () => ({ moveCamera: (target) => setCameraTarget({ ...target }) }), []);

  useEffect(() => {
    if (containerRef.current === null || !hasBeenVisible) {
      return undefined;
    }
    const map = createPreviewMap(containerRef.current, functionsUrl, () => getProps());
    map.on('style.load', () => setLoadedMap(map));
    listenToIdleState(map, setIsIdle);
    return () => map.remove();
  }, [functionsUrl, hasBeenVisible]);

  useEffect(() => {
    if (loadedMap && cameraTarget) {
      movePreviewCamera(loadedMap, cameraTarget);
    }
  }, [loadedMap, cameraTarget]);

  useEffect(() => {
    loadedMap?.setPaintProperty(BACKGROUND_LAYER_ID, 'background-color', backgroundColor);
  }, [loadedMap, backgroundColor]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      data-testid={props.testID}
      data-map-idle={isIdle && areOverlaysMounted}
      style={CONTAINER_STYLE}
    />
  );
}
