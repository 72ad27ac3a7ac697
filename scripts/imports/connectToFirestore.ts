import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** The project must be named explicitly, so that an import never reaches one by accident. */
export function connectToFirestore(projectId = process.env.GCLOUD_PROJECT): Firestore {
  if (!projectId) {
    throw new Error('Pass --project <id> or set GCLOUD_PROJECT. --dry-run checks a file without a database.');
  }
  if (!process.env.GOOGLE_APPLICATION_CREDENTIALS && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'Set GOOGLE_APPLICATION_CREDENTIALS to a credentials file, or FIRESTORE_EMULATOR_HOST to an emulator.',
    );
  }
  return getFirestore(initializeApp({ projectId }));
}
