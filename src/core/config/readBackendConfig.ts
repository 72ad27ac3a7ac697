import { FUNCTIONS_REGION } from '@favonio/domain';

import type { BackendConfig } from './BackendConfig';

/** Expo inlines these variables at build time; see .env.example. */
export function readBackendConfig(): BackendConfig {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  if (!projectId || !apiKey) {
    throw new Error('EXPO_PUBLIC_FIREBASE_PROJECT_ID and EXPO_PUBLIC_FIREBASE_API_KEY must be set at build time');
  }
  return {
    firebaseOptions: { projectId, apiKey },
    functionsUrl:
      process.env.EXPO_PUBLIC_FUNCTIONS_URL || `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
