import { getTileUrlTemplate } from './mapUrls';
import { TILE_LAYERS, type TileLayerId } from './tileLayers';
import { TILE_SIZE_PX } from './webMercator';

interface TileSource {
  type: 'raster';
  tiles: string[];
  tileSize: number;
  minzoom: number;
  maxzoom: number;
  bounds: [west: number, south: number, east: number, north: number];
}

/** A raster source of the MapLibre style specification. */
export function createTileSource(functionsUrl: string, layerId: TileLayerId): TileSource {
  const { minZoom, maxZoom, bounds } = TILE_LAYERS[layerId];
  return {
    type: 'raster',
    tiles: [getTileUrlTemplate(functionsUrl, layerId)],
    tileSize: TILE_SIZE_PX,
    minzoom: minZoom,
    maxzoom: maxZoom,
    bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
  };
}
