import { TILE_LAYERS, type TileLayerId } from './tileLayers';

/** The font stacks that the tile function serves. `text-font` takes exactly one of them. */
export const MAP_FONTS = { medium: 'Roboto Medium', bold: 'Roboto Bold' } as const;

export function getTileUrlTemplate(functionsUrl: string, layerId: TileLayerId): string {
  return `${functionsUrl}/tiles/layers/${layerId}/{z}/{x}/{y}.${TILE_LAYERS[layerId].format}`;
}

export function getGlyphUrlTemplate(functionsUrl: string): string {
  return `${functionsUrl}/tiles/glyphs/{fontstack}/{range}.pbf`;
}

/** The style from which MapLibre downloads an offline pack. */
export function getOfflineStyleUrl(functionsUrl: string): string {
  return `${functionsUrl}/tiles/style.json`;
}
