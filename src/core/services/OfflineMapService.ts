import type { Bounds } from '@favonio/domain';

/** Map zooms. The 256 px raster tiles that they draw are one level higher. */
export const OFFLINE_MAP_ZOOM = { min: 6, max: 14 } as const;

export interface AreaDownloadOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Keeps areas of the base map on the phone, exempt from the tile cache's eviction. */
export interface OfflineMapService {
  /** Continues an earlier download of the same area. Resolves with the area's size in bytes. */
  saveArea(area: Bounds, options: AreaDownloadOptions): Promise<number>;
  deleteAreasExcept(retainedAreas: Bounds[]): Promise<void>;
  /** Removes the tiles that were stored by viewing them. */
  clearTileCache(): Promise<void>;
}
