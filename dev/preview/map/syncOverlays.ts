import { GeoJSONSource, ImageSource, type Map, type SourceSpecification } from 'maplibre-gl';

import { getImageCorners } from '@/components/map/mapCoordinates';
import type { MapOverlay, MapSource } from '@/components/map/MapOverlay';
import { getSlotAnchorId } from '@/components/map/mapStyle';

function createSourceSpecification(source: MapSource): SourceSpecification {
  if (source.type === 'geojson') {
    return source;
  }
  if (source.type === 'image') {
    return { type: 'image', url: source.url, coordinates: getImageCorners(source.bounds) };
  }
  const { tileUrlTemplate, tileSize, minZoom, maxZoom } = source;
  return { type: 'raster', tiles: [tileUrlTemplate], tileSize, minzoom: minZoom, maxzoom: maxZoom };
}

function addLayers(map: Map, overlay: MapOverlay): void {
  for (const { slot, ...layer } of overlay.layers) {
    // Like the native bridge, JSON drops undefined values, which maplibre-gl would reject.
    map.addLayer(JSON.parse(JSON.stringify({ ...layer, source: overlay.id })), getSlotAnchorId(slot));
  }
}

function removeLayers(map: Map, overlay: MapOverlay): void {
  overlay.layers.forEach((layer) => map.removeLayer(layer.id));
}

function addOverlay(map: Map, overlay: MapOverlay): void {
  map.addSource(overlay.id, createSourceSpecification(overlay.source));
  addLayers(map, overlay);
}

function removeOverlay(map: Map, overlay: MapOverlay): void {
  removeLayers(map, overlay);
  map.removeSource(overlay.id);
}

function isSameJson(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function updateSource(map: Map, overlay: MapOverlay): void {
  const { id, source } = overlay;
  const mountedSource = map.getSource(id);
  if (source.type === 'geojson' && mountedSource instanceof GeoJSONSource) {
    mountedSource.setData(source.data);
  } else if (source.type === 'image' && mountedSource instanceof ImageSource) {
    mountedSource.updateImage({ url: source.url, coordinates: getImageCorners(source.bounds) });
  } else {
    removeOverlay(map, overlay);
    addOverlay(map, overlay);
  }
}

function updateOverlay(map: Map, previous: MapOverlay, next: MapOverlay): void {
  if (!isSameJson(previous.layers, next.layers)) {
    removeLayers(map, previous);
    addLayers(map, next);
  }
  if (!isSameJson(previous.source, next.source)) {
    updateSource(map, next);
  }
}

/** Applies the difference between two lists of overlays to a loaded map. */
export function syncOverlays(map: Map, previousOverlays: MapOverlay[], nextOverlays: MapOverlay[]): void {
  previousOverlays
    .filter((previous) => !nextOverlays.some((next) => next.id === previous.id))
    .forEach((previous) => removeOverlay(map, previous));

  for (const next of nextOverlays) {
    const previous = previousOverlays.find((overlay) => overlay.id === next.id);
    if (previous) {
      updateOverlay(map, previous, next);
    } else {
      addOverlay(map, next);
    }
  }
}
