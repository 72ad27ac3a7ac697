export * from './createTileSource';
export * from './glyphRanges';
export * from './mapUrls';
export * from './tileLayers';
export * from './webMercator';
