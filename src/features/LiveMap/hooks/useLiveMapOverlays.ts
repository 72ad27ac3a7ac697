import type { Position } from '@favonio/domain';
import { useMemo } from 'react';

import type { MapOverlay } from '@/components/map/MapOverlay';
import { useBaseMapOverlay } from '@/components/map/useBaseMapOverlay';

import { createQueryPointOverlay, createUserPositionOverlay } from '../map/markerOverlays';
import { useLayerStore } from '../stores/layerStore';
import type { LayerResource } from './useMapLayers';

interface MarkerPositions {
  userPosition: Position | null;
  queryPosition: Position | null;
}

export function useLiveMapOverlays(
  layers: LayerResource<MapOverlay[]>[],
  { userPosition, queryPosition }: MarkerPositions,
): MapOverlay[] {
  const isGliderChartEnabled = useLayerStore((settings) => settings.gliderChart);
  const baseMap = useBaseMapOverlay('nationalMap');
  const gliderChart = useBaseMapOverlay('gliderChart', 'chart');
  const userMarker = useMemo(() => userPosition && createUserPositionOverlay(userPosition), [userPosition]);
  const queryMarker = useMemo(() => queryPosition && createQueryPointOverlay(queryPosition), [queryPosition]);

  return [
    baseMap,
    isGliderChartEnabled ? gliderChart : null,
    ...layers.flatMap((layer) => layer.data ?? []),
    userMarker,
    queryMarker,
  ].filter((overlay) => overlay !== null);
}
