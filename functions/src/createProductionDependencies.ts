import { FUNCTIONS_REGION } from '@favonio/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { BackendDependencies } from './BackendDependencies';
import { createProductionAccountDependencies } from './createProductionAccountDependencies';
import { createProviders } from './providers/createProviders';

export function createProductionDependencies(): BackendDependencies {
  const app = initializeApp();
  const clock = { getNowMs: Date.now };
  const defaultFunctionsUrl = `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`;
  return {
    clock,
    logger,
    firestore: getFirestore(app),
    auth: getAuth(app),
    accounts: createProductionAccountDependencies(),
    providers: createProviders({ fetch, clock, logger, environment: process.env }),
    functionsUrl: process.env.PUBLIC_FUNCTIONS_URL ?? defaultFunctionsUrl,
    allowedOrigins: [],
  };
}
