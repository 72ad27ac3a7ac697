import type { Bounds } from '@favonio/domain';

import type { MapOverlay } from '@/components/map/MapOverlay';

import { createBoundsRing, createGeometrySource } from './geoJsonSources';
import type { MapColors } from './mapColors';

const WORLD_RING = createBoundsRing({ west: -180, south: -85, east: 180, north: 85 });
/** Without a frame, the map shows through faintly so that it can still be positioned. */
const EMPTY_MAP_OPACITY = 0.88;
const EDGE_FADE_WIDTH = 24;

/** Covers all but `dataBounds`, because a bare map would read as dry and calm. Null covers everything. */
export function createNoDataOverlay(dataBounds: Bounds | null, colors: MapColors): MapOverlay {
  const coordinates = dataBounds ? [WORLD_RING, createBoundsRing(dataBounds).reverse()] : [WORLD_RING];
  return {
    id: 'noData',
    source: createGeometrySource({ type: 'Polygon', coordinates }),
    layers: [
      {
        id: 'noData-fill',
        type: 'fill',
        slot: 'points',
        paint: { 'fill-color': colors.noData, 'fill-opacity': dataBounds ? 1 : EMPTY_MAP_OPACITY },
      },
      {
        id: 'noData-edge',
        type: 'line',
        slot: 'points',
        paint: { 'line-color': colors.noData, 'line-width': 2 * EDGE_FADE_WIDTH, 'line-blur': EDGE_FADE_WIDTH },
      },
    ],
  };
}
