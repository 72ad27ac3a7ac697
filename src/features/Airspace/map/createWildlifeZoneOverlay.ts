import protectedAreaHatch from '@/assets/map/protectedAreaHatch.png';
import type { MapLayer, MapOverlay, MapSource } from '@/components/map/MapOverlay';
import { airspaceColors } from '@/constants/airspaceColors';

import { IS_LABEL_POINT, ZONE_LABEL_HALO, ZONE_LABEL_LAYOUT, ZONE_OUTLINE_WIDTH } from './zoneStyle';

const IMAGES = { protectedAreaHatch };

const LAYERS: MapLayer[] = [
  { id: 'wildlifeZones-fill', type: 'fill', slot: 'areas', paint: { 'fill-pattern': 'protectedAreaHatch' } },
  {
    id: 'wildlifeZones-outline',
    type: 'line',
    slot: 'lines',
    paint: { 'line-color': airspaceColors.protectedArea, 'line-width': ZONE_OUTLINE_WIDTH },
  },
  {
    id: 'wildlifeZones-label',
    type: 'symbol',
    slot: 'labels',
    minzoom: 12.5,
    filter: IS_LABEL_POINT,
    layout: ZONE_LABEL_LAYOUT,
    paint: { ...ZONE_LABEL_HALO, 'text-color': airspaceColors.protectedArea },
  },
];

export function createWildlifeZoneOverlay(source: MapSource): MapOverlay {
  return { id: 'wildlifeZones', source, layers: LAYERS, images: IMAGES };
}
