import { NativeMapView } from '@/components/map/NativeMapView';
import type { AppServices } from '@/core/services/AppServices';
import { createDataServices } from '@/core/services/createDataServices';
import { createDeviceOfflineMapService } from '@/core/services/device/createDeviceOfflineMapService';
import { FakePushService } from '@dev/FakePushService';
import { createFakeMemberRepositories } from '@dev/fakes/createFakeMemberRepositories';
import { createFakePublicRepositories } from '@dev/fakes/createFakePublicRepositories';
import { FAKE_FUNCTIONS_URL, FakeBackend } from '@dev/fakes/FakeBackend';
import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeFileStorage } from '@dev/fakes/FakeFileStorage';
import { FakeLocationService } from '@dev/fakes/FakeLocationService';
import { FakeNetworkService } from '@dev/fakes/FakeNetworkService';

/** The fakes for everything that outlives the app's process. */
function createEnvironment() {
  const serverClock = new FakeClock();
  const network = new FakeNetworkService();
  return {
    serverClock,
    network,
    deviceClock: new FakeClock(),
    backend: new FakeBackend(serverClock, network),
    repositories: { ...createFakePublicRepositories(network), ...createFakeMemberRepositories(network) },
    fileStorage: new FakeFileStorage(),
    location: new FakeLocationService(),
    push: new FakePushService(),
  };
}

export type TestServices = ReturnType<typeof createEnvironment> &
  Omit<AppServices, keyof ReturnType<typeof createEnvironment>>;

/** The real cache, API client and map renderer on top of fakes. The clocks start at TEST_NOW_MS. */
export function createTestServices(environment = createEnvironment()): TestServices {
  const { fileStorage, backend, deviceClock, serverClock } = environment;
  const dataServices = createDataServices({
    functionsUrl: FAKE_FUNCTIONS_URL,
    fileStorage,
    fetch: backend.fetch,
    deviceClock,
    monotonicClock: serverClock,
  });
  return {
    ...environment,
    ...dataServices,
    fileStorage,
    offlineMaps: createDeviceOfflineMapService(FAKE_FUNCTIONS_URL),
    MapView: NativeMapView,
  };
}

/** The services of the next app start: the same storage and backend, and nothing in memory. */
export async function restartTestServices(services: TestServices): Promise<TestServices> {
  await services.cache.waitForWrites();
  return createTestServices(services);
}
