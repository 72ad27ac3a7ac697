import { initializeApp } from 'firebase-admin/app';

import { createScheduledJobs } from '@functions/handlers/schedules/createScheduledJobs';

import { createDevDependencies } from '../functions/createDevDependencies';
import { startMailServer } from '../mail/startMailServer';
import { startSampleMapServer } from '../sampleMap/startSampleMapServer';
import { seedMembers } from '../seed/seedMembers';
import { seedPublicCollections } from '../seed/seedPublicCollections';
import { DEV_PROJECT_ID, getStackPorts } from '../stackAddresses';
import { createStackEnvironment } from './createStackEnvironment';
import type { StackSettings } from './StackSettings';
import { startEmulators } from './startEmulators';
import { startScheduler } from './startScheduler';
import type { Supervisor } from './Supervisor';

/** Starts the emulators and local servers, seeds Firestore, and resolves after the first ingestion of every source. */
export async function startBackend(supervisor: Supervisor, settings: StackSettings): Promise<void> {
  console.log('Starting the Auth, Firestore and Functions emulators, the SMTP server and the sample map…');
  await Promise.all([
    startEmulators(supervisor, settings, ['auth', 'firestore', 'functions']),
    startMailServer(settings),
    startSampleMapServer(getStackPorts(settings).sampleMap),
  ]);

  console.log(
    `Seeding Firestore and ingesting ${settings.dataSource.type === 'live' ? 'live feeds' : settings.dataSource.type}…`,
  );
  Object.assign(process.env, createStackEnvironment(settings));
  const dependencies = createDevDependencies(settings, initializeApp({ projectId: DEV_PROJECT_ID }));
  await seedPublicCollections(dependencies, settings);
  await seedMembers(dependencies);
  await startScheduler(dependencies.functionsUrl, createScheduledJobs(dependencies));
}
