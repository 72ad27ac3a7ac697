import { createTileSource, getGlyphUrlTemplate, MAP_FONTS } from '@favonio/domain';

/** Lists what an offline pack downloads. Its addresses equal the app's, so the live map draws from the pack. */
export function createOfflineStyle(functionsUrl: string) {
  // MapLibre downloads only the font stacks that a layer uses.
  const fontLayers = Object.entries(MAP_FONTS).map(([weight, fontStack]) => ({
    id: `${weight}Font`,
    type: 'symbol',
    source: 'empty',
    layout: { 'text-field': '{name}', 'text-font': [fontStack] },
  }));

  return {
    version: 8,
    glyphs: getGlyphUrlTemplate(functionsUrl),
    sources: {
      nationalMap: createTileSource(functionsUrl, 'nationalMap'),
      empty: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } },
    },
    layers: [{ id: 'nationalMap', type: 'raster', source: 'nationalMap' }, ...fontLayers],
  };
}
