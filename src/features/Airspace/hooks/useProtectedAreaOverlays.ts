import type { TileLayerId } from '@favonio/domain';
import { useMemo } from 'react';

import { createTileOverlay } from '@/components/map/createTileOverlay';
import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { wildlifeZonesQuery } from '@/core/models/Airspace/Airspace';
import { useServices } from '@/core/services/ServicesContext';
import { useToday } from '@/hooks/useToday';

import { createWildlifeZoneOverlay } from '../map/createWildlifeZoneOverlay';
import { createZoneSource } from '../map/createZoneSource';
import type { OverlayResource } from './OverlayResource';

const FEDERAL_LAYER_IDS: TileLayerId[] = ['huntingBans', 'restZones'];
const FEDERAL_LAYER_PAINT = { 'raster-opacity': 0.55 };

/** The federal areas as tiles, and the wildlife zones as polygons. */
export function useProtectedAreaOverlays({ isEnabled }: { isEnabled: boolean }): OverlayResource {
  const { functionsUrl } = useServices();
  const dataset = useCachedQuery(wildlifeZonesQuery, { isEnabled });
  const today = useToday();
  const zones = dataset.data?.zones;

  const overlays = useMemo(() => {
    if (!isEnabled) {
      return [];
    }
    const tileOverlays = FEDERAL_LAYER_IDS.map((layerId) =>
      createTileOverlay({ functionsUrl, layerId, slot: 'upperField', paint: FEDERAL_LAYER_PAINT }),
    );
    return zones ? [...tileOverlays, createWildlifeZoneOverlay(createZoneSource(zones, today))] : tileOverlays;
  }, [isEnabled, functionsUrl, zones, today]);

  return { ...dataset, data: overlays, isIncomplete: isEnabled && zones === undefined };
}
