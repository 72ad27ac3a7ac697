import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';

const layerSettingsSchema = z.object({
  sites: z.boolean(),
  stations: z.boolean(),
  airspace: z.boolean(),
  obstacles: z.boolean(),
  protectedAreas: z.boolean(),
  gliderChart: z.boolean(),
  forecastPoints: z.boolean(),
  /** Hides airspace with a higher floor. Null shows all of it. */
  airspaceBelowM: z.number().nullable(),
});
export type LayerSettings = z.infer<typeof layerSettingsSchema>;
export type LayerId = Exclude<keyof LayerSettings, 'airspaceBelowM'>;

export const useLayerStore = createPersistedStore('mapLayers', layerSettingsSchema, {
  sites: true,
  stations: true,
  airspace: true,
  obstacles: false,
  protectedAreas: false,
  gliderChart: false,
  forecastPoints: true,
  airspaceBelowM: 2500,
});

export function setLayerEnabled(layerId: LayerId, isEnabled: boolean): void {
  useLayerStore.setState({ [layerId]: isEnabled });
}

export function setAirspaceBelow(airspaceBelowM: number | null): void {
  useLayerStore.setState({ airspaceBelowM });
}
