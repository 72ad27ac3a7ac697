import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { BackendDependencies } from '@functions/BackendDependencies';

import type { StackSettings } from '../stack/StackSettings';
import { getFunctionsUrl, getPreviewUrl, getStackPorts } from '../stackAddresses';
import { createDevAccountDependencies } from './createDevAccountDependencies';
import { createDevProviders } from './createDevProviders';

export function createDevDependencies(settings: StackSettings, app: App): BackendDependencies {
  const clock = { getNowMs: () => Date.now() + settings.clockOffsetMs };
  return {
    clock,
    logger,
    firestore: getFirestore(app),
    auth: getAuth(app),
    accounts: createDevAccountDependencies(settings),
    providers: createDevProviders(settings, clock, logger),
    functionsUrl: getFunctionsUrl(settings),
    allowedOrigins: [getPreviewUrl(settings), `http://${settings.host}:${getStackPorts(settings).app}`],
  };
}
