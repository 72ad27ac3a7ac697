import type { MapPadding } from './MapViewProps';

export const CAMERA_ANIMATION_MS = 600;

/** MapLibre keeps a movement's padding, so a movement without one must reset it. */
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
