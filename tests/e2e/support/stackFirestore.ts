import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '@dev/stackAddresses';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run Playwright with npm run test:e2e or npm run screenshots.');
}

/** The Admin SDK on the Firestore emulator of the stack under test. */
export const stackFirestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, 'stack'));

export async function findStackDocuments(collectionName: string, fieldName: string, value: string) {
  const { docs } = await stackFirestore.collection(collectionName).where(fieldName, '==', value).get();
  return docs.map((document) => document.data());
}
