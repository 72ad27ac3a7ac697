import { GeoJSONSource, ImageSource, Layer, RasterSource } from '@maplibre/maplibre-react-native';
import { memo, useMemo, type ReactNode } from 'react';

import { getImageCorners } from './mapCoordinates';
import type { MapOverlay, MapSource } from './MapOverlay';
import { getSlotAnchorId } from './mapStyle';

interface SerialisedSourceProps {
  id: string;
  source: Extract<MapSource, { type: 'geojson' }>;
  children: ReactNode;
}

/** GeoJSONSource serialises an object on every render, but passes a string through. */
function SerialisedSource({ id, source: { type, data, ...clusterOptions }, children }: SerialisedSourceProps) {
  const json = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={json} {...clusterOptions}>
      {children}
    </GeoJSONSource>
  );
}

export const NativeOverlay = memo(function NativeOverlay({ overlay }: { overlay: MapOverlay }) {
  const { id, source } = overlay;
  const layers = overlay.layers.map(({ slot, ...layer }) => (
    <Layer key={layer.id} {...layer} beforeId={getSlotAnchorId(slot)} />
  ));

  if (source.type === 'geojson') {
    return (
      <SerialisedSource id={id} source={source}>
        {layers}
      </SerialisedSource>
    );
  }
  if (source.type === 'image') {
    return (
      <ImageSource id={id} url={source.url} coordinates={getImageCorners(source.bounds)}>
        {layers}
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
      {layers}
    </RasterSource>
  );
});
