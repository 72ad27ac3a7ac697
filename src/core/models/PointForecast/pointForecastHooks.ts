import {
  getForecastCell,
  MINUTE_MS,
  outlookForecastSchema,
  profileForecastSchema,
  type OutlookForecast,
  type Position,
  type ProfileForecast,
} from '@favonio/domain';
import type { z } from 'zod';

import type { CachedQuery } from '@/core/cache/CachedQuery';
import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

/** Requests the cell's centre, so nearby sites share one copy and the pilot's exact position stays on the phone. */
function createCellQuery<Value>(route: string, schema: z.ZodType<Value>, position: Position): CachedQuery<Value> {
  const { lat, lon } = getForecastCell(position);
  const path = `${route}?lat=${lat}&lon=${lon}`;
  return createApiQuery({ path, schema, retention: 'weather', refreshIntervalMs: REFRESH_INTERVAL_MS });
}

export function createProfileQuery(position: Position): CachedQuery<ProfileForecast> {
  return createCellQuery('/point-forecasts/profile', profileForecastSchema, position);
}

export function createOutlookQuery(position: Position): CachedQuery<OutlookForecast> {
  return createCellQuery('/point-forecasts/outlook', outlookForecastSchema, position);
}

export function useProfileForecast(position: Position): Resource<ProfileForecast> {
  return useCachedQuery(createProfileQuery(position));
}

export function useOutlookForecast(position: Position): Resource<OutlookForecast> {
  return useCachedQuery(createOutlookQuery(position));
}
