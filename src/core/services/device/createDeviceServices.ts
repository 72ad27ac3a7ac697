import { NativeMapView } from '@/components/map/NativeMapView';

import type { FirebaseClients } from '../../config/createFirebaseClients';
import { createInAppPushService } from '../../flows/createInAppPushService';
import { createRepositories } from '../../flows/createRepositories';
import type { AppServices } from '../AppServices';
import { createDataServices } from '../createDataServices';
import { createDeviceFileStorage } from './createDeviceFileStorage';
import { createDeviceLocationService } from './createDeviceLocationService';
import { createDeviceNetworkService } from './createDeviceNetworkService';
import { createDeviceOfflineMapService } from './createDeviceOfflineMapService';

export function createDeviceServices(firebase: FirebaseClients, functionsUrl: string): AppServices {
  const dataServices = createDataServices({ functionsUrl, fileStorage: createDeviceFileStorage() });
  return {
    ...dataServices,
    repositories: createRepositories(firebase),
    network: createDeviceNetworkService(),
    location: createDeviceLocationService(),
    offlineMaps: createDeviceOfflineMapService(functionsUrl),
    push: createInAppPushService(dataServices),
    MapView: NativeMapView,
  };
}
