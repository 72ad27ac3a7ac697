import { getTileUrlTemplate, TILE_LAYERS, TILE_SIZE_PX, type TileLayerId } from '@favonio/domain';
import type { RasterLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapOverlay, MapSlot } from './MapOverlay';

interface TileOverlayOptions {
  functionsUrl: string;
  layerId: TileLayerId;
  slot: MapSlot;
  paint?: RasterLayerSpecification['paint'];
}

/** The overlay of one of the backend's tile layers. Its id is `layerId`. */
export function createTileOverlay({ functionsUrl, layerId, slot, paint = {} }: TileOverlayOptions): MapOverlay {
  const { minZoom, maxZoom } = TILE_LAYERS[layerId];
  const tileUrlTemplate = getTileUrlTemplate(functionsUrl, layerId);
  return {
    id: layerId,
    source: { type: 'raster', tileUrlTemplate, tileSize: TILE_SIZE_PX, minZoom, maxZoom },
    layers: [{ id: `${layerId}-tiles`, type: 'raster', slot, paint }],
  };
}
