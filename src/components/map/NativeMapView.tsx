import { Camera, Images, Layer, Map, type MapRef, type ViewState } from '@maplibre/maplibre-react-native';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/core/services/ServicesContext';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

import { collectOverlayImages } from './collectOverlayImages';
import { enlargeTileCache } from './enlargeTileCache';
import { handleMapPress } from './handleMapPress';
import { convertToLngLatBounds, convertToPosition } from './mapCoordinates';
import { BACKGROUND_LAYER_ID, createMapStyle, getBackgroundColor } from './mapStyle';
import type { MapViewProps } from './MapViewProps';
import { NativeOverlay } from './NativeOverlay';
import { useNativeCamera } from './useNativeCamera';

export function NativeMapView({ ref, ...props }: MapViewProps) {
  const { overlays, maxBounds, isInteractive = true, isRotatable = false } = props;
  const { functionsUrl } = useServices();
  const backgroundColor = getBackgroundColor(useIsDarkTheme());
  const mapRef = useRef<MapRef>(null);
  const { cameraRef, initialViewState, moveCamera, markReady } = useNativeCamera(props.initialCamera);
  const mapStyle = useMemo(() => createMapStyle(functionsUrl), [functionsUrl]);
  // Unmounting an Images component removes its images, even those that another overlay uses. Hence one for all.
  const images = collectOverlayImages(overlays);

  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(() => enlargeTileCache(), []);

  function reportViewport({ center, zoom, bearing, bounds: [west, south, east, north] }: ViewState) {
    const bounds = { west, south, east, north };
    props.onViewportChange?.({ center: convertToPosition(center), zoom, bearingDeg: bearing, bounds });
  }

  // onDidFinishLoadingMap would wait for every tile, which takes a minute on a weak connection.
  function handleStyleLoad() {
    markReady();
    void mapRef.current?.getViewState().then(reportViewport);
  }

  function handlePress(lngLat: number[], point: [x: number, y: number]) {
    const map = mapRef.current;
    if (map === null) {
      return;
    }
    void handleMapPress(
      { moveCamera, getZoom: map.getZoom, queryFeatures: (box, layers) => map.queryRenderedFeatures(box, { layers }) },
      { position: convertToPosition(lngLat), point },
      props,
    );
  }

  return (
    <Map
      ref={mapRef}
      testID={props.testID}
      accessibilityLabel={props.accessibilityLabel}
      style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      mapStyle={mapStyle}
      // A SurfaceView is faster, but does not follow a ScrollView's clipping.
      androidView={isInteractive ? 'surface' : 'texture'}
      touchRotate={isRotatable}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      onPress={({ nativeEvent }) => handlePress(nativeEvent.lngLat, nativeEvent.point)}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(convertToPosition(nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={props.minZoom}
        maxZoom={props.maxZoom}
        maxBounds={maxBounds && convertToLngLatBounds(maxBounds)}
      />
      <Layer id={BACKGROUND_LAYER_ID} type="background" paint={{ 'background-color': backgroundColor }} />
      <Images images={images} />
      {overlays.map((overlay) => (
        <NativeOverlay key={overlay.id} overlay={overlay} />
      ))}
    </Map>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
