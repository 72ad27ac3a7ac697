import type { Credit } from '../common';
import type { Bounds } from '../geometry';

/** The allow-list of the tile function. */
export const TILE_LAYER_IDS = ['nationalMap', 'greyMap', 'gliderChart', 'restZones', 'huntingBans'] as const;
export type TileLayerId = (typeof TILE_LAYER_IDS)[number];

export interface TileLayer {
  minZoom: number;
  /** The highest zoom that the provider serves. The map enlarges tiles beyond it. */
  maxZoom: number;
  bounds: Bounds;
  format: 'jpeg' | 'png';
  credit: Credit;
}

const GEO_ADMIN_BOUNDS: Bounds = { west: 5.14, south: 45.398, east: 11.478, north: 48.231 };

const BASE_MAP_LAYER: TileLayer = {
  minZoom: 5,
  maxZoom: 17,
  bounds: GEO_ADMIN_BOUNDS,
  format: 'jpeg',
  credit: { text: '© swisstopo', url: 'https://www.swisstopo.admin.ch' },
};

const PROTECTED_AREA_LAYER: TileLayer = {
  minZoom: 7,
  maxZoom: 17,
  bounds: GEO_ADMIN_BOUNDS,
  format: 'png',
  credit: { text: '© BAFU, Kantone', url: 'https://www.bafu.admin.ch' },
};

export const TILE_LAYERS: Record<TileLayerId, TileLayer> = {
  nationalMap: BASE_MAP_LAYER,
  greyMap: BASE_MAP_LAYER,
  gliderChart: {
    minZoom: 5,
    maxZoom: 12,
    bounds: GEO_ADMIN_BOUNDS,
    format: 'png',
    credit: { text: '© BAZL, swisstopo', url: 'https://www.bazl.admin.ch' },
  },
  restZones: PROTECTED_AREA_LAYER,
  huntingBans: PROTECTED_AREA_LAYER,
};
