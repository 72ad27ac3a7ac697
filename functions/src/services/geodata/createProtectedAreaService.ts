import {
  COUNTRY_BOUNDS,
  createBoundsAround,
  DAY_MS,
  findFederalAreasNear,
  HAZARD_RADIUS_M,
  isInsideBounds,
  MINUTE_MS,
  roundToDecimals,
  type Clock,
  type FederalArea,
  type NearbyFederalAreas,
  type Position,
} from '@favonio/domain';

import type { ProtectedAreaProvider } from '../../providers/ProtectedAreaProvider';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

/** Positions that round to the same 0.01° share one provider request. */
const CELL_DECIMAL_COUNT = 2;
/** Half of 0.01° of latitude, rounded up. */
const CELL_HALF_SIZE_M = 560;
const MAX_CACHED_CELL_COUNT = 300;

/** Per function instance. geo.admin.ch blocks clients that scan a layer with point queries. */
const MAX_PROVIDER_REQUESTS_PER_MINUTE = 20;

export interface ProtectedAreaService {
  findAreasNear(position: Position): Promise<NearbyFederalAreas>;
}

export function createProtectedAreaService(clock: Clock, provider: ProtectedAreaProvider): ProtectedAreaService {
  const cache = createMemoryCache<FederalArea[]>({ clock, timeToLiveMs: DAY_MS, maxEntryCount: MAX_CACHED_CELL_COUNT });
  let requestTimesMs: number[] = [];

  async function fetchCellAreas(cellCentre: Position): Promise<FederalArea[]> {
    const nowMs = clock.getNowMs();
    requestTimesMs = requestTimesMs.filter((timeMs) => nowMs - timeMs < MINUTE_MS);
    if (requestTimesMs.length >= MAX_PROVIDER_REQUESTS_PER_MINUTE) {
      throw new ServiceError('rateLimited', `At most ${MAX_PROVIDER_REQUESTS_PER_MINUTE} uncached queries per minute`);
    }
    requestTimesMs.push(nowMs);
    return provider.fetchAreas(createBoundsAround(cellCentre, CELL_HALF_SIZE_M + HAZARD_RADIUS_M));
  }

  return {
    async findAreasNear(position) {
      if (!isInsideBounds(position, COUNTRY_BOUNDS)) {
        throw new ServiceError('outsideRegion', `lat=${position.lat}, lon=${position.lon} is outside Switzerland`);
      }
      const lat = roundToDecimals(position.lat, CELL_DECIMAL_COUNT);
      const lon = roundToDecimals(position.lon, CELL_DECIMAL_COUNT);
      const areas = await cache.getOrLoad(`${lat},${lon}`, () => fetchCellAreas({ lat, lon }));
      return { areas: findFederalAreasNear(areas, position), credit: provider.credit };
    },
  };
}
