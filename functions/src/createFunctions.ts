import { FUNCTIONS_REGION } from '@favonio/domain';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';

import type { BackendDependencies } from './BackendDependencies';
import { createAccountCallables } from './handlers/callables/createAccountCallables';
import { createAdministrationCallables } from './handlers/callables/createAdministrationCallables';
import { createApiApp } from './handlers/http/createApiApp';
import { createHttpApp } from './handlers/http/createHttpApp';
import { createTileRouter } from './handlers/routes/createTileRouter';
import { createScheduledFunction } from './handlers/schedules/createScheduledFunction';
import { createScheduledJobs } from './handlers/schedules/createScheduledJobs';
import { createAccountTriggers } from './handlers/triggers/createAccountTriggers';

const MAX_INSTANCE_COUNT = 10;

/** All Cloud Functions, by their deployed names. */
export function createFunctions(dependencies: BackendDependencies) {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCE_COUNT, memory: '512MiB' });
  const jobs = createScheduledJobs(dependencies);
  return {
    api: onRequest({ memory: '1GiB' }, createApiApp(dependencies)),
    tiles: onRequest(createHttpApp(dependencies, [createTileRouter(dependencies)])),
    ...createAccountCallables(dependencies),
    ...createAccountTriggers(dependencies),
    ...createAdministrationCallables(dependencies),
    ...Object.fromEntries(jobs.map((job) => [job.name, createScheduledFunction(job)])),
  };
}
