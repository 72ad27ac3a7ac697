import { Asset } from 'expo-asset';
import type { Map } from 'maplibre-gl';
import type { ImageRequireSource } from 'react-native';

import { collectOverlayImages } from '@/components/map/collectOverlayImages';
import type { MapOverlay } from '@/components/map/MapOverlay';

const PIXEL_RATIO = 2;

async function loadImage(map: Map, name: string, source: ImageRequireSource): Promise<void> {
  // Metro resolves a web asset to its 1x file, and serves the other scales beside it.
  const url = Asset.fromModule(source).uri.replace(/\.png$/, `@${PIXEL_RATIO}x.png`);
  // map.loadImage would queue behind the tile requests.
  const image = await createImageBitmap(await (await fetch(url)).blob());
  if (!map.hasImage(name)) {
    map.addImage(name, image, { pixelRatio: PIXEL_RATIO });
  }
}

/** Never rejects: MapLibre itself logs each image that a layer names and the map lacks. */
export async function loadOverlayImages(map: Map, overlays: MapOverlay[]): Promise<void> {
  const missingImages = Object.entries(collectOverlayImages(overlays)).filter(([name]) => !map.hasImage(name));
  await Promise.allSettled(missingImages.map(([name, source]) => loadImage(map, name, source)));
}
