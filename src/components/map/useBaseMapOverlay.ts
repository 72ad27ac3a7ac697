import type { TileLayerId } from '@favonio/domain';
import { useMemo } from 'react';

import { useServices } from '@/core/services/ServicesContext';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

import { createTileOverlay } from './createTileOverlay';
import type { MapOverlay, MapSlot } from './MapOverlay';

/** Inverting a topographic map would turn its relief inside out, so the dark theme only dims it. */
const DARK_PAINT = { 'raster-brightness-max': 0.64, 'raster-saturation': 0.35 };
/** The native layer keeps a property that is omitted, so the defaults are stated. */
const LIGHT_PAINT = { 'raster-brightness-max': 1, 'raster-saturation': 0 };

export function useBaseMapOverlay(layerId: TileLayerId, slot: MapSlot = 'baseMap'): MapOverlay {
  const { functionsUrl } = useServices();
  const paint = useIsDarkTheme() ? DARK_PAINT : LIGHT_PAINT;
  return useMemo(() => createTileOverlay({ functionsUrl, layerId, slot, paint }), [functionsUrl, layerId, slot, paint]);
}
