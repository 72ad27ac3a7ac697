import type { Bounds, Position } from '@favonio/domain';
import type { Feature, Point } from 'geojson';

type LngLat = [longitude: number, latitude: number];
type LngLatBounds = [west: number, south: number, east: number, north: number];

export function convertToLngLat({ lat, lon }: Position): LngLat {
  return [lon, lat];
}

export function convertToPosition([lon, lat]: number[]): Position {
  if (lon === undefined || lat === undefined) {
    throw new RangeError(`coordinates must hold a longitude and a latitude, received [${lon}, ${lat}]`);
  }
  return { lat, lon };
}

export function convertToLngLatBounds({ west, south, east, north }: Bounds): LngLatBounds {
  return [west, south, east, north];
}

/** Clockwise from the top left, as an image source expects them. */
export function getImageCorners({ west, south, east, north }: Bounds): [LngLat, LngLat, LngLat, LngLat] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

export function createPointFeature<Properties>(position: Position, properties: Properties): Feature<Point, Properties> {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: convertToLngLat(position) }, properties };
}
