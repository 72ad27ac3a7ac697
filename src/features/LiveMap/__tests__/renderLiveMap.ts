import { screen } from '@testing-library/react-native';

import { createTestServices, restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { layOutMap } from '@tests/support/app/mapHelpers';
import { renderScreen } from '@tests/support/app/renderWithServices';
import { createTestAirspace, createTestObstacle } from '@tests/support/fixtures/createTestAirspace';
import { setFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import {
  createTestPairStations,
  createTestStationPair,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';
import { setGeodata } from '@tests/support/fixtures/setGeodata';

import { LiveMapScreen } from '../screens/LiveMapScreen';

/** A backend with something in every layer. */
export function createLiveMapServices(): TestServices {
  const services = createTestServices();
  const { backend, repositories } = services;
  repositories.sites.putEntities(createTestSite());
  repositories.stationPairs.putEntities(createTestStationPair());
  repositories.emagramPoints.putEntities({ id: 'thun', name: 'Thun', lat: 46.75, lon: 7.63 });
  setBackendStations(backend, createTestPairStations({}, {}));
  setFoehnForecast(backend);
  setGeodata(backend, {
    airspaces: [createTestAirspace()],
    wildlifeZones: [createTestAirspace({ id: 'wildlife' })],
    obstacles: [createTestObstacle()],
  });
  return services;
}

export async function renderLiveMap(services = createLiveMapServices(), params?: object) {
  const { getCurrentRoute } = await renderScreen(LiveMapScreen, services, params);
  await layOutMap();
  return { services, getCurrentRoute };
}

export async function restartOffline(services: TestServices): Promise<void> {
  screen.unmount();
  services.network.setOnline(false);
  await renderLiveMap(await restartTestServices(services));
}
