import type { ComponentType } from 'react';

import type { MapViewProps } from '@/components/map/MapViewProps';

import type { DownloadCache } from '../cache/createDownloadCache';
import type { OfflineCache } from '../cache/createOfflineCache';
import type { Repositories } from '../flows/createRepositories';
import type { ApiClient } from './createApiClient';
import type { ServerClock } from './createServerClock';
import type { FileStorage } from './FileStorage';
import type { LocationService } from './LocationService';
import type { NetworkService } from './NetworkService';
import type { OfflineMapService } from './OfflineMapService';
import type { PushService } from './PushService';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  functionsUrl: string;
  clock: ServerClock;
  api: ApiClient;
  repositories: Repositories;
  cache: OfflineCache;
  downloads: DownloadCache;
  fileStorage: FileStorage;
  network: NetworkService;
  location: LocationService;
  offlineMaps: OfflineMapService;
  push: PushService;
  MapView: ComponentType<MapViewProps>;
}
