import type { MapOverlay } from '@/components/map/MapOverlay';
import type { MapViewport } from '@/components/map/MapViewProps';
import type { Resource } from '@/core/cache/Resource';
import { useSites } from '@/core/models/Site/Site';
import { useAirspaceOverlays } from '@/features/Airspace/hooks/useAirspaceOverlays';
import { useObstacleOverlays } from '@/features/Airspace/hooks/useObstacleOverlays';
import { useProtectedAreaOverlays } from '@/features/Airspace/hooks/useProtectedAreaOverlays';
import { useEmagramOverlays } from '@/features/Emagram/hooks/useEmagramOverlays';
import { useFoehnOverlays } from '@/features/Foehn/hooks/useFoehnOverlays';
import { useSiteOverlays } from '@/features/Sites/hooks/useSiteOverlays';
import { useStationOverlays } from '@/features/Stations/hooks/useStationOverlays';

import { useLayerStore, type LayerId } from '../stores/layerStore';

export interface LayerResource<Data = unknown> extends Resource<Data> {
  layerId: LayerId;
  /** True if `data` lacks a part of the layer. */
  isIncomplete?: boolean;
}

/** The data of each layer that is switched on. */
export function useMapLayers(viewport: MapViewport | null): LayerResource<MapOverlay[]>[] {
  const settings = useLayerStore();
  const sites = useSites().data;
  const stationOptions = { isEnabled: settings.stations, sitePositions: settings.sites ? sites : undefined };
  const airspaceOptions = { isEnabled: settings.airspace, belowAltitudeM: settings.airspaceBelowM };
  const layers: LayerResource<MapOverlay[]>[] = [
    { layerId: 'sites', ...useSiteOverlays() },
    { layerId: 'stations', ...useStationOverlays(stationOptions) },
    { layerId: 'airspace', ...useAirspaceOverlays(airspaceOptions) },
    { layerId: 'obstacles', ...useObstacleOverlays({ isEnabled: settings.obstacles, viewport }) },
    { layerId: 'protectedAreas', ...useProtectedAreaOverlays({ isEnabled: settings.protectedAreas }) },
    { layerId: 'forecastPoints', ...useEmagramOverlays() },
    { layerId: 'forecastPoints', ...useFoehnOverlays() },
  ];
  return layers.filter((layer) => settings[layer.layerId]);
}
