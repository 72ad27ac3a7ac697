import { OfflineManager } from '@maplibre/maplibre-react-native';

import { logStorageFailure } from '@/core/cache/logStorageFailure';

const TILE_CACHE_BYTES = 300 * 1024 * 1024;

let isEnlarged = false;

/** MapLibre's default of 50 MB holds only a few flying areas. The limit lasts until the process ends. */
export function enlargeTileCache(): void {
  if (!isEnlarged) {
    isEnlarged = true;
    OfflineManager.setMaximumAmbientCacheSize(TILE_CACHE_BYTES).catch(logStorageFailure);
  }
}
