import { foehnForecastSchema, MINUTE_MS, type FoehnForecast } from '@favonio/domain';

import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

export const foehnQuery = createApiQuery({
  path: '/foehn',
  schema: foehnForecastSchema,
  retention: 'weather',
  refreshIntervalMs: 10 * MINUTE_MS,
});

export function useFoehnForecast(): Resource<FoehnForecast> {
  return useCachedQuery(foehnQuery);
}
