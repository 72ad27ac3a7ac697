import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseClients } from '@/core/config/createFirebaseClients';
import { createInAppPushService } from '@/core/flows/createInAppPushService';
import { createRepositories } from '@/core/flows/createRepositories';
import type { AppServices } from '@/core/services/AppServices';
import { createDataServices } from '@/core/services/createDataServices';
import { createDeviceLocationService } from '@/core/services/device/createDeviceLocationService';
import { createDeviceNetworkService } from '@/core/services/device/createDeviceNetworkService';

import { connectToEmulators, devBackendConfig } from '../app/connectToEmulators';
import { createPreviewFileStorage } from './createPreviewFileStorage';
import { createPreviewOfflineMapService } from './createPreviewOfflineMapService';
import { PreviewMapView } from './map/PreviewMapView';

export function createPreviewServices(): AppServices {
  const { firebaseOptions, functionsUrl } = devBackendConfig;
  const firebase = connectToEmulators(createFirebaseClients(firebaseOptions, browserLocalPersistence));
  const dataServices = createDataServices({ functionsUrl, fileStorage: createPreviewFileStorage() });
  return {
    ...dataServices,
    repositories: createRepositories(firebase),
    network: createDeviceNetworkService(),
    location: createDeviceLocationService(),
    offlineMaps: createPreviewOfflineMapService(functionsUrl),
    push: createInAppPushService(dataServices),
    MapView: PreviewMapView,
  };
}
