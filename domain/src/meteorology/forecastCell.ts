import { roundToDecimals } from '../common';
import type { Bounds, Position } from '../geometry';

/** Switzerland and its neighbours. */
export const POINT_FORECAST_BOUNDS: Bounds = { west: 4.5, south: 44.5, east: 12, north: 49 };

/** The centre of the 0.1° cell that contains `position`. All positions in a cell share one point forecast. */
export function getForecastCell({ lat, lon }: Position): Position {
  return { lat: roundToDecimals(lat, 1), lon: roundToDecimals(lon, 1) };
}
