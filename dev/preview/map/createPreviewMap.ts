import { Map } from 'maplibre-gl';

import { handleMapPress } from '@/components/map/handleMapPress';
import { convertToLngLatBounds, convertToPosition } from '@/components/map/mapCoordinates';
import { createMapStyle } from '@/components/map/mapStyle';
import type { MapViewProps } from '@/components/map/MapViewProps';

import { listenToPresses } from './listenToPresses';
import { getPreviewViewport, movePreviewCamera } from './previewCamera';

/** The end-to-end tests reach the map through its element. */
export interface PreviewMapElement extends HTMLDivElement {
  map: Map;
}

function forwardEvents(map: Map, getProps: () => MapViewProps): void {
  const reportViewport = () => getProps().onViewportChange?.(getPreviewViewport(map));
  map.on('style.load', reportViewport);
  map.on('moveend', reportViewport);
  listenToPresses(map, {
    onLongPress: ({ lngLat }) => getProps().onLongPress?.(convertToPosition(lngLat.toArray())),
    onPress: ({ lngLat, point }) =>
      handleMapPress(
        {
          moveCamera: (target) => movePreviewCamera(map, target),
          getZoom: async () => map.getZoom(),
          queryFeatures: async (box, layers) => map.queryRenderedFeatures(box, { layers }),
        },
        { position: convertToPosition(lngLat.toArray()), point: [point.x, point.y] },
        getProps(),
      ),
  });
}

export function createPreviewMap(container: HTMLDivElement, functionsUrl: string, getProps: () => MapViewProps): Map {
  const { initialCamera, minZoom, maxZoom, maxBounds, isInteractive = true, isRotatable = false } = getProps();
  const map = new Map({
    container,
    style: createMapStyle(functionsUrl),
    minZoom,
    maxZoom,
    maxBounds: maxBounds && convertToLngLatBounds(maxBounds),
    maxPitch: 0,
    interactive: isInteractive,
    dragRotate: isRotatable,
    attributionControl: false,
  });
  if (!isRotatable) {
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
  }
  movePreviewCamera(map, initialCamera, 0);
  forwardEvents(map, getProps);
  Object.assign(container, { map });
  return map;
}
