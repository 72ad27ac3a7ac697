import type { ForecastManifest, ForecastProductId } from '@favonio/domain';
import request from 'supertest';

import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createForecastMapRouter } from '@functions/handlers/routes/createForecastMapRouter';
import { createForecastMapJobs } from '@functions/handlers/schedules/createForecastMapJobs';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';
import { FakeGridProvider } from '@tests/support/backend/FakeGridProvider';

import { FakeRadarProvider } from './FakeRadarProvider';

export function createForecastBackend() {
  const context = createTestServiceContext();
  const providers = { grids: new FakeGridProvider(), radar: new FakeRadarProvider() };
  const jobs = createForecastMapJobs({ ...context, providers });

  /** Each request reaches a new instance, so that no memory cache hides the state of Firestore. */
  const sendRequest = (path: string) => request(createHttpApp(context, [createForecastMapRouter(context)])).get(path);

  return {
    ...context,
    ...providers,
    sendRequest,

    async runJob(name: 'ingestEuropeForecast' | 'ingestAlpsForecast' | 'ingestRadar'): Promise<void> {
      await jobs.find((job) => job.name === name)?.run();
    },

    async fetchManifest(productId: ForecastProductId): Promise<ForecastManifest> {
      return (await sendRequest(`/forecast-maps/${productId}`).expect(200)).body;
    },
  };
}

export type ForecastBackend = ReturnType<typeof createForecastBackend>;
