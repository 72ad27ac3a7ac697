import { registerApp } from '@/app/registerApp';
import { readBackendConfig } from '@/core/config/readBackendConfig';
import { createDeviceFirebaseClients } from '@/core/services/device/createDeviceFirebaseClients';
import { createDeviceServices } from '@/core/services/device/createDeviceServices';

const { firebaseOptions, functionsUrl } = readBackendConfig();

registerApp(createDeviceServices(createDeviceFirebaseClients(firebaseOptions), functionsUrl));
