import type { MapViewport } from '@/components/map/MapViewProps';
import { useTerrainHeight } from '@/core/models/Terrain/Terrain';

/** From this zoom the viewport is smaller than a terrain tile. */
const MIN_PREFETCH_ZOOM = 11;

/** Stores the terrain at the map's centre, so that a long press there has its ground height offline. */
export function useTerrainPrefetch(viewport: MapViewport | null): void {
  useTerrainHeight(viewport && viewport.zoom >= MIN_PREFETCH_ZOOM ? viewport.center : null);
}
