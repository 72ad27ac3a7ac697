import {
  DAY_MS,
  findCoverage,
  nearbyFederalAreasSchema,
  type NearbyFederalAreas,
  type Position,
} from '@favonio/domain';

import { createApiQuery } from '@/core/cache/createApiQuery';
import type { Resource } from '@/core/cache/Resource';
import { useCachedQuery } from '@/core/cache/useCachedQuery';

/** Four decimals resolve about ten metres. */
const POSITION_DECIMAL_COUNT = 4;

/** Needs a connection, because the phone has the federal areas only as map tiles. Idle outside the coverage. */
export function useNearbyFederalAreas(position: Position): Resource<NearbyFederalAreas> {
  const lat = position.lat.toFixed(POSITION_DECIMAL_COUNT);
  const lon = position.lon.toFixed(POSITION_DECIMAL_COUNT);
  const query = createApiQuery({
    path: `/protected-areas?lat=${lat}&lon=${lon}`,
    schema: nearbyFederalAreasSchema,
    retention: 'memory',
    refreshIntervalMs: DAY_MS,
  });
  return useCachedQuery(query, { isEnabled: findCoverage(position) !== 'outside' });
}
