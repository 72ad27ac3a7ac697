import type { Bounds, Position } from '@favonio/domain';
import type { Ref } from 'react';

import type { MapOverlay } from './MapOverlay';

export interface MapCamera {
  center: Position;
  zoom: number;
  bearingDeg: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget = ({ center: Position; zoom?: number; bearingDeg?: number } | { bounds: Bounds }) & {
  padding?: MapPadding;
};

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapFeaturePress {
  overlayId: string;
  /** By convention `properties.id` is the id of the entity that the feature shows. */
  properties: Record<string, unknown>;
}

export interface MapViewHandle {
  /** May be called before the map is ready. */
  moveCamera(target: CameraTarget): void;
}

/** The map fills its parent. Tapping a cluster zooms into it. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  testID: string;
  accessibilityLabel: string;
  overlays: MapOverlay[];
  initialCamera: CameraTarget;
  minZoom?: number;
  maxZoom?: number;
  maxBounds?: Bounds;
  /** Defaults to true. */
  isInteractive?: boolean;
  /** Defaults to false. */
  isRotatable?: boolean;
  /** Called once when the map is ready, and after each movement. */
  onViewportChange?: (viewport: MapViewport) => void;
  onFeaturePress?: (press: MapFeaturePress) => void;
  /** Called for a tap that hits no pressable feature. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}
