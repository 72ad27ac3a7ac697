import 'expo-dev-client';

import { createDeviceFirebaseClients } from '@/core/services/device/createDeviceFirebaseClients';
import { createDeviceServices } from '@/core/services/device/createDeviceServices';

import { connectToEmulators, devBackendConfig } from './app/connectToEmulators';
import { registerDevApp } from './app/registerDevApp';

registerDevApp(() => {
  const firebase = connectToEmulators(createDeviceFirebaseClients(devBackendConfig.firebaseOptions));
  return createDeviceServices(firebase, devBackendConfig.functionsUrl);
});
