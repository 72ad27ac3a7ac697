import { RADIANS_PER_DEGREE, type Bounds, type Position } from '../geometry';

export const TILE_SIZE_PX = 256;

/** A tile of the XYZ scheme: x grows eastward and y southward. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Web Mercator coordinates, in tiles from the world's north-west corner. At zoom 0 both lie in [0, 1]. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: Position, zoom = 0): MercatorPoint {
  const tileCount = 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * tileCount,
    y: (0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * tileCount,
  };
}

export function unprojectFromMercator({ x, y }: MercatorPoint, zoom = 0): Position {
  const tileCount = 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / tileCount))) / RADIANS_PER_DEGREE,
    lon: (x / tileCount - 0.5) * 360,
  };
}

export function findTileAt(position: Position, zoom: number): TileAddress {
  const { x, y } = projectToMercator(position, zoom);
  return { zoom, x: Math.floor(x), y: Math.floor(y) };
}

export function getTileBounds({ zoom, x, y }: TileAddress): Bounds {
  const northWest = unprojectFromMercator({ x, y }, zoom);
  const southEast = unprojectFromMercator({ x: x + 1, y: y + 1 }, zoom);
  return { west: northWest.lon, south: southEast.lat, east: southEast.lon, north: northWest.lat };
}

/** The tiles that intersect `bounds`, row by row from the north-west. */
export function listTilesInBounds(bounds: Bounds, zoom: number): TileAddress[] {
  const northWest = findTileAt({ lat: bounds.north, lon: bounds.west }, zoom);
  const southEast = findTileAt({ lat: bounds.south, lon: bounds.east }, zoom);
  const tiles: TileAddress[] = [];
  for (let y = northWest.y; y <= southEast.y; y += 1) {
    for (let x = northWest.x; x <= southEast.x; x += 1) {
      tiles.push({ zoom, x, y });
    }
  }
  return tiles;
}

export function isTileInBounds(tile: TileAddress, bounds: Bounds): boolean {
  const { west, south, east, north } = getTileBounds(tile);
  return west <= bounds.east && east >= bounds.west && south <= bounds.north && north >= bounds.south;
}
