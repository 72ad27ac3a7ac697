import {
  CLOUD_LEVELS,
  EUROPE_OPTIONS,
  FORECAST_REGIONS,
  REGIONAL_OPTIONS,
  WIND_MAP_ALTITUDES,
  type ForecastSelection,
} from '@favonio/domain';
import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';

const selectionSchema = z.object({
  region: z.enum(FORECAST_REGIONS),
  europeOptions: z.array(z.enum(EUROPE_OPTIONS)).min(1),
  regionalOption: z.enum(REGIONAL_OPTIONS),
  cloudLevel: z.enum(CLOUD_LEVELS),
  windAltitude: z.enum(WIND_MAP_ALTITUDES),
});

const useSelectionStore = createPersistedStore<ForecastSelection>('forecastSelection', selectionSchema, {
  region: 'europe',
  europeOptions: ['precipitation', 'clouds', 'isobars'],
  regionalOption: 'radar',
  cloudLevel: 'all',
  windAltitude: '2000',
});

export function useForecastSelection(): ForecastSelection {
  return useSelectionStore();
}

export function updateForecastSelection(changes: Partial<ForecastSelection>): void {
  useSelectionStore.setState(changes);
}
