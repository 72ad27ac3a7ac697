import type { Bounds } from '@favonio/domain';
import type { TFunction } from 'i18next';

import type { MapOverlay, MapSlot } from '@/components/map/MapOverlay';
import type { Frame } from '@/core/models/ForecastMap/ForecastMap';

import { createIsolineOverlays } from './createIsolineOverlays';
import type { MapColors } from './mapColors';

const FIELD_SLOTS: MapSlot[] = ['lowerField', 'middleField', 'upperField'];

/** The id is the slot, so a change of time or altitude updates the mounted source instead of replacing it. */
function createImageOverlay(slot: MapSlot, url: string, bounds: Bounds): MapOverlay {
  return {
    id: slot,
    source: { type: 'image', url, bounds },
    layers: [{ id: `${slot}-image`, type: 'raster', slot, paint: { 'raster-fade-duration': 0 } }],
  };
}

export function createFrameOverlays(frame: Frame, colors: MapColors, t: TFunction<'forecasts'>): MapOverlay[] {
  return frame.layers.flatMap(({ layerId, field, drawing }, layerIndex) =>
    drawing.type === 'image'
      ? createImageOverlay(FIELD_SLOTS[layerIndex] ?? 'upperField', drawing.imageUri, field.grid.bounds)
      : createIsolineOverlays(layerId, drawing.isolines, colors, t),
  );
}
