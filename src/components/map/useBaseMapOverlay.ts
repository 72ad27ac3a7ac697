import type { TileLayerId } from '@favonio/domain';
import { useMemo } from 'react';

import { useServices } from '@/core/services/ServicesContext';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

import { createTileOverlay } from './createTileOverlay';
import type { MapOverlay, MapSlot } from './MapOverlay';

/** Inverting a topographic map would turn its relief inside out, so the dark theme only dims it. */
const DARK_THEME_BRIGHTNESS = 0.6;

export function useBaseMapOverlay(layerId: TileLayerId, slot: MapSlot = 'baseMap'): MapOverlay {
  const { functionsUrl } = useServices();
  const brightness = useIsDarkTheme() ? DARK_THEME_BRIGHTNESS : 1;
  return useMemo(
    () => createTileOverlay({ functionsUrl, layerId, slot, paint: { 'raster-brightness-max': brightness } }),
    [functionsUrl, layerId, slot, brightness],
  );
}
