import {
  getForecastCell,
  getZurichDate,
  HOUR_MS,
  isInsideBounds,
  MINUTE_MS,
  POINT_FORECAST_BOUNDS,
  type Position,
} from '@favonio/domain';
import type { z } from 'zod';

import type { ServiceContext } from '../../BackendDependencies';
import { describeError } from '../../describeError';
import { createPointForecastRepository } from '../../repositories/createPointForecastRepository';
import { createMemoryCache } from '../createMemoryCache';
import { ServiceError } from '../ServiceError';

/** The interval between model runs. */
const STORED_LIFETIME_MS = 3 * HOUR_MS;
const MEMORY_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_MEMORY_ENTRY_COUNT = 500;

interface CellForecastSource<Forecast> {
  name: string;
  schema: z.ZodType<Forecast>;
  fetchForecast(cell: Position): Promise<Forecast>;
}

/** A forecast from yesterday is one day short. */
function isFresh(fetchedAtMs: number, nowMs: number): boolean {
  return nowMs - fetchedAtMs < STORED_LIFETIME_MS && getZurichDate(fetchedAtMs) === getZurichDate(nowMs);
}

function assertInsideRegion(cell: Position): void {
  if (!isInsideBounds(cell, POINT_FORECAST_BOUNDS)) {
    const { south, north, west, east } = POINT_FORECAST_BOUNDS;
    const expectedRange = `lat must be between ${south} and ${north} and lon between ${west} and ${east}`;
    throw new ServiceError('outsideRegion', `${expectedRange}, received ${cell.lat}, ${cell.lon}`);
  }
}

/** Reads a cell's forecast from memory, else from Firestore, else from the provider. */
export function createCellForecastCache<Forecast>(context: ServiceContext, source: CellForecastSource<Forecast>) {
  const { clock, firestore, logger } = context;
  const repository = createPointForecastRepository(firestore, source.schema);
  const memoryCache = createMemoryCache<Forecast>({
    clock,
    timeToLiveMs: MEMORY_LIFETIME_MS,
    maxEntryCount: MAX_MEMORY_ENTRY_COUNT,
  });

  async function refreshForecast(documentId: string, cell: Position): Promise<Forecast> {
    const forecast = await source.fetchForecast(cell);
    await repository.writeForecast(documentId, { forecast, fetchedAtMs: clock.getNowMs() });
    return forecast;
  }

  async function loadForecast(documentId: string, cell: Position): Promise<Forecast> {
    const stored = await repository.readForecast(documentId);
    if (!stored) {
      return refreshForecast(documentId, cell);
    }
    if (isFresh(stored.fetchedAtMs, clock.getNowMs())) {
      return stored.forecast;
    }
    return refreshForecast(documentId, cell).catch((error: unknown) => {
      logger.warn('Point forecast refresh failed, serving the stored copy', {
        documentId,
        cause: describeError(error),
      });
      return stored.forecast;
    });
  }

  return {
    async getForecast(position: Position): Promise<Forecast> {
      const cell = getForecastCell(position);
      assertInsideRegion(cell);
      const documentId = `${source.name}_${cell.lat}_${cell.lon}`;
      return memoryCache.getOrLoad(documentId, () => loadForecast(documentId, cell));
    },
  };
}
