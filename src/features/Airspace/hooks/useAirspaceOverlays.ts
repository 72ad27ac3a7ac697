import { useMemo } from 'react';

import { useCachedQuery } from '@/core/cache/useCachedQuery';
import { airspacesQuery } from '@/core/models/Airspace/Airspace';
import { useToday } from '@/hooks/useToday';

import { createAirspaceOverlay } from '../map/createAirspaceOverlay';
import { createZoneSource } from '../map/createZoneSource';
import type { OverlayResource } from './OverlayResource';

interface AirspaceOverlayOptions {
  isEnabled: boolean;
  /** Hides the zones whose floor is above this altitude. Null shows all. */
  belowAltitudeM: number | null;
}

export function useAirspaceOverlays({ isEnabled, belowAltitudeM }: AirspaceOverlayOptions): OverlayResource {
  const dataset = useCachedQuery(airspacesQuery, { isEnabled });
  const today = useToday();
  const zones = isEnabled ? dataset.data?.zones : undefined;
  const source = useMemo(() => zones && createZoneSource(zones, today), [zones, today]);
  const overlays = useMemo(() => {
    if (!isEnabled) {
      return [];
    }
    return source && [createAirspaceOverlay(source, belowAltitudeM)];
  }, [isEnabled, source, belowAltitudeM]);
  return { ...dataset, data: overlays, isIncomplete: isEnabled && zones === undefined };
}
