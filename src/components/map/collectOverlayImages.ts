import type { ImageRequireSource } from 'react-native';

import type { MapOverlay } from './MapOverlay';

export function collectOverlayImages(overlays: MapOverlay[]): Record<string, ImageRequireSource> {
  return Object.fromEntries(overlays.flatMap((overlay) => Object.entries(overlay.images ?? {})));
}
