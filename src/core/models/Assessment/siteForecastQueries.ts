import { MINUTE_MS, siteForecastsSchema, type SiteForecasts } from '@favonio/domain';

import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

function createForecastQuery(path: string) {
  return createApiQuery({ path, schema: siteForecastsSchema, retention: 'weather', refreshIntervalMs: 10 * MINUTE_MS });
}

export const siteForecastsQuery = createForecastQuery('/site-forecasts');

export function useStationForecast(stationId: string): Resource<SiteForecasts> {
  return useCachedQuery(createForecastQuery(`/station-forecasts/${encodeURIComponent(stationId)}`));
}
