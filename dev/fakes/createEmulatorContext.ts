import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { FakeClock } from './FakeClock';
import { FakeLogger } from './FakeLogger';

/** Backend dependencies on an empty emulator project of their own. */
export function createEmulatorContext() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST is not set. Use an npm script that starts the emulators.');
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  return {
    projectId,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: new FakeClock(),
    logger: new FakeLogger(),
    functionsUrl: 'https://backend.test',
    allowedOrigins: [],
  };
}
