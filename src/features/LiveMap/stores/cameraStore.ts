import { positionSchema } from '@favonio/domain';
import { z } from 'zod';

import type { MapCamera } from '@/components/map/MapViewProps';
import { createPersistedStore } from '@/core/cache/createPersistedStore';

const cameraSchema = z.object({ center: positionSchema, zoom: z.number(), bearingDeg: z.number() });

const cameraStore = createPersistedStore('mapCamera', z.object({ camera: cameraSchema.nullable() }), { camera: null });

/** Null until the map has been shown once. */
export function getStoredCamera(): MapCamera | null {
  return cameraStore.getState().camera;
}

export function storeCamera({ center, zoom, bearingDeg }: MapCamera): void {
  cameraStore.setState({ camera: { center, zoom, bearingDeg } });
}
