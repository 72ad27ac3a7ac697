import type { Express } from 'express';

import type { BackendDependencies } from '../../BackendDependencies';
import { createAirspaceRouter } from '../routes/createAirspaceRouter';
import { createCardCheckRouter } from '../routes/createCardCheckRouter';
import { createForecastMapRouter } from '../routes/createForecastMapRouter';
import { createHazardRouter } from '../routes/createHazardRouter';
import { createMapCreditRouter } from '../routes/createMapCreditRouter';
import { createPointForecastRouter } from '../routes/createPointForecastRouter';
import { createStationRouter } from '../routes/createStationRouter';
import { createHttpApp } from './createHttpApp';

/** The public read API. */
export function createApiApp(dependencies: BackendDependencies): Express {
  return createHttpApp(dependencies, [
    createStationRouter(dependencies),
    createAirspaceRouter(dependencies),
    createHazardRouter(dependencies),
    createPointForecastRouter(dependencies),
    createForecastMapRouter(dependencies),
    createMapCreditRouter(dependencies),
    createCardCheckRouter(dependencies),
  ]);
}
