import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { BackendConfig } from '@/core/config/BackendConfig';
import type { FirebaseClients } from '@/core/config/createFirebaseClients';

import { DEV_PROJECT_ID, getFunctionsUrl, getStackPorts, LOOPBACK_HOST, type StackAddress } from '../stackAddresses';

const stackAddress: StackAddress = {
  host: process.env.EXPO_PUBLIC_STACK_HOST ?? LOOPBACK_HOST,
  portOffset: Number(process.env.EXPO_PUBLIC_STACK_PORT_OFFSET ?? 0),
};

export const devBackendConfig: BackendConfig = {
  firebaseOptions: { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' },
  functionsUrl: getFunctionsUrl(stackAddress),
};

export function connectToEmulators(firebase: FirebaseClients): FirebaseClients {
  const { host } = stackAddress;
  const ports = getStackPorts(stackAddress);
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
