import { useMemo } from 'react';

import type { MapViewport } from '@/components/map/MapViewProps';
import { useObstacleCells } from '@/core/models/Obstacle/Obstacle';

import { createObstacleOverlay, MIN_OBSTACLE_ZOOM } from '../map/createObstacleOverlay';
import type { OverlayResource } from './OverlayResource';

interface ObstacleOverlayOptions {
  isEnabled: boolean;
  viewport: MapViewport | null;
}

/** Loads the cells in view, which also stores them for offline use. */
export function useObstacleOverlays({ isEnabled, viewport }: ObstacleOverlayOptions): OverlayResource {
  const bounds = isEnabled && viewport && viewport.zoom >= MIN_OBSTACLE_ZOOM ? viewport.bounds : null;
  const { cells, isComplete, state } = useObstacleCells(bounds);
  const overlays = useMemo(
    () => (cells.length > 0 ? [createObstacleOverlay(cells.flatMap((cell) => cell.obstacles))] : []),
    [cells],
  );
  return { ...state, data: overlays, isIncomplete: bounds !== null && !isComplete };
}
