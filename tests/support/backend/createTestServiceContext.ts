import { deleteApp, getApps, type App } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createEmulatorContext } from '@dev/fakes/createEmulatorContext';

async function closeApp(app: App): Promise<void> {
  await getFirestore(app).terminate();
  await deleteApp(app);
}

afterAll(() => Promise.all(getApps().map(closeApp)));

/** An isolated emulator context, closed when the test file ends. Tests neither share nor clean up data. */
export function createTestServiceContext() {
  return createEmulatorContext();
}
