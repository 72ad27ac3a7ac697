import { DAY_MS, SECOND_MS, type SiteForecasts } from '@favonio/domain';

import type { ServiceContext } from '../../BackendDependencies';
import {
  createSiteForecastRepository,
  type LocationKind,
} from '../../repositories/forecastMaps/createSiteForecastRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

const VERSION_CHECK_INTERVAL_MS = 30 * SECOND_MS;

interface SiteForecastService {
  getSiteForecasts(): Promise<SiteForecasts>;
  /** `seriesById` is empty for a station that has not been sampled. */
  getStationForecast(stationId: string): Promise<SiteForecasts>;
}

export function createSiteForecastService({ clock, firestore }: ServiceContext): SiteForecastService {
  const repository = createSiteForecastRepository(firestore);
  const createCache = (timeToLiveMs: number) =>
    createMemoryCache<SiteForecasts>({ clock, timeToLiveMs, maxEntryCount: 2 });
  const cacheByKind = createCache(VERSION_CHECK_INTERVAL_MS);
  const cacheByVersion = createCache(DAY_MS);

  function getForecasts(kind: LocationKind): Promise<SiteForecasts> {
    return cacheByKind.getOrLoad(kind, async () => {
      const current = await repository.readCurrentVersion();
      if (!current) {
        throw new ServiceError('unavailable', 'No Alpine run has been sampled');
      }
      return cacheByVersion.getOrLoad(`${kind}/${current.version}`, () => repository.readForecasts(current, kind));
    });
  }

  return {
    getSiteForecasts: () => getForecasts('sites'),

    async getStationForecast(stationId) {
      const forecasts = await getForecasts('stations');
      const series = Object.hasOwn(forecasts.seriesById, stationId) ? forecasts.seriesById[stationId] : undefined;
      return { ...forecasts, seriesById: series === undefined ? {} : { [stationId]: series } };
    },
  };
}
