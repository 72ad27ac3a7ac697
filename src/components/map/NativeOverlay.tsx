import { GeoJSONSource, ImageSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, useMemo } from 'react';

import { getImageCorners } from './mapCoordinates';
import type { MapLayer, MapOverlay, MapSource } from './MapOverlay';
import { getSlotAnchorId } from './mapStyle';

interface GeoJsonOverlayProps extends Pick<MapOverlay, 'id' | 'layers'> {
  source: Extract<MapSource, { type: 'geojson' }>;
}

function renderLayer({ slot, ...layer }: MapLayer) {
  return <Layer key={layer.id} {...layer} beforeId={getSlotAnchorId(slot)} />;
}

function hasText(layer: MapLayer): boolean {
  return layer.type === 'symbol' && layer.layout?.['text-field'] !== undefined;
}

/**
 * MapLibre draws no layer of a source until the glyphs of all its layers have loaded. Text therefore has a source of
 * its own, so that pins and outlines also draw offline without cached glyphs.
 */
function GeoJsonOverlay({ id, source: { type, data, ...clusterOptions }, layers }: GeoJsonOverlayProps) {
  // GeoJSONSource serialises an object on every render, but passes a string through.
  const json = useMemo(() => JSON.stringify(data), [data]);
  const sources = [
    { sourceId: id, sourceLayers: layers.filter((layer) => !hasText(layer)) },
    { sourceId: `${id}-text`, sourceLayers: layers.filter(hasText) },
  ];
  return sources
    .filter(({ sourceLayers }) => sourceLayers.length > 0)
    .map(({ sourceId, sourceLayers }) => (
      <GeoJSONSource key={sourceId} id={sourceId} data={json} {...clusterOptions}>
        {sourceLayers.map(renderLayer)}
      </GeoJSONSource>
    ));
}

export const NativeOverlay = memo(function NativeOverlay({ overlay }: { overlay: MapOverlay }) {
  const { id, source, layers } = overlay;

  if (source.type === 'geojson') {
    return <GeoJsonOverlay id={id} source={source} layers={layers} />;
  }
  if (source.type === 'image') {
    return (
      <ImageSource id={id} url={source.url} coordinates={getImageCorners(source.bounds)}>
        {layers.map(renderLayer)}
      </ImageSource>
    );
  }

  // A mounted RasterSource ignores new `tiles`, so each URL template gets a source of its own.
  const rasterSourceId = `${id} ${source.tileUrlTemplate}`;
  return (
    <RasterSource
      key={rasterSourceId}
      id={rasterSourceId}
      tiles={[source.tileUrlTemplate]}
      tileSize={source.tileSize}
      minzoom={source.minZoom}
      maxzoom={source.maxZoom}
    >
      {layers.map(renderLayer)}
    </RasterSource>
  );
});
