import type { MapOverlay } from '@/components/map/MapOverlay';
import type { Resource } from '@/core/cache/Resource';

export interface OverlayResource extends Resource<MapOverlay[]> {
  /** True while the layer is enabled and some of its content is missing, even if `data` draws the rest. */
  isIncomplete: boolean;
}
