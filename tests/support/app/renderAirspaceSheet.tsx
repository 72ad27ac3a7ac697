import { screen } from '@testing-library/react-native';

import { useGeodataSync } from '@/core/flows/useGeodataSync';
import { AirspaceSheet } from '@/features/Airspace/components/AirspaceSheet';

import { TEST_POSITION } from '../fixtures/createTestAirspace';
import { setGeodata, type Geodata } from '../fixtures/setGeodata';
import { createTestServices, restartTestServices, type TestServices } from './createTestServices';
import { renderScreen, renderWithServices } from './renderWithServices';

function GeodataSync() {
  useGeodataSync();
  return null;
}

export function createGeodataServices(geodata?: Geodata): TestServices {
  const services = createTestServices();
  setGeodata(services.backend, geodata);
  return services;
}

export async function renderAirspaceSheet(services: TestServices, position = TEST_POSITION): Promise<void> {
  await renderWithServices(<AirspaceSheet position={position} onClose={jest.fn()} />, services);
}

/** Runs the app once without a long press, and returns the services of its next start. */
export async function syncAndRestart(services: TestServices): Promise<TestServices> {
  await renderScreen(GeodataSync, services);
  screen.unmount();
  return restartTestServices(services);
}
