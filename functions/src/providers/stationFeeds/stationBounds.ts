import type { Bounds } from '@favonio/domain';

/** The Alps from the Vercors to Salzburg, with the Jura. It limits the sources that cover a larger area. */
export const STATION_BOUNDS: Bounds = { west: 5, south: 44.5, east: 13.5, north: 48.5 };
