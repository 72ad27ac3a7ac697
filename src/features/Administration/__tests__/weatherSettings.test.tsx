import type { PressureReduction } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '@tests/support/app/controlActions';
import { createEditingServices } from '@tests/support/app/createEditingServices';
import type { TestServices } from '@tests/support/app/createTestServices';
import { renderScreen } from '@tests/support/app/renderWithServices';
import {
  createTestStation,
  createTestStationPair,
  setBackendStations,
} from '@tests/support/fixtures/createTestStation';

import { AdminEmagramPointEditorScreen } from '../screens/AdminEmagramPointEditorScreen';
import { AdminEmagramPointsScreen } from '../screens/AdminEmagramPointsScreen';
import { AdminStationPairEditorScreen } from '../screens/AdminStationPairEditorScreen';
import { AdminStationPairsScreen } from '../screens/AdminStationPairsScreen';

let services: TestServices;

function createPressureStation(name: string, lat: number, pressureReduction: PressureReduction) {
  return createTestStation({ id: `meteoswiss-${name}`, name, lat, reading: { pressureHpa: 1012, pressureReduction } });
}

beforeEach(async () => {
  services = await createEditingServices('admin');
  services.repositories.emagramPoints.putEntities({ id: 'thun', name: 'Thun', lat: 46.745, lon: 7.615 });
  services.repositories.stationPairs.putEntities(
    createTestStationPair({ id: 'first', label: 'First pair', sortIndex: 0 }),
    createTestStationPair({ id: 'second', label: 'Second pair', sortIndex: 1 }),
  );
  setBackendStations(services.backend, [
    createPressureStation('Altdorf', 46.89, 'qff'),
    createPressureStation('Lugano', 46, 'qff'),
    createPressureStation('Sion', 46.22, 'qnh'),
  ]);
});

describe('station pairs', () => {
  async function chooseNorthStation() {
    await renderScreen(AdminStationPairEditorScreen, services);
    await pressButton('Choose north station');
    await pressControl('radio', /Altdorf/);
  }

  it('are reordered', async () => {
    await renderScreen(AdminStationPairsScreen, services);

    await pressButton('Move Second pair up');

    expect(services.repositories.stationPairs.entitiesById.get('first')?.sortIndex).toBe(1);
    expect(screen.getByRole('button', { name: 'Move Second pair up' })).toBeDisabled();
  });

  it('offer only compatible stations as the second one', async () => {
    await chooseNorthStation();

    await pressButton('Choose south station');

    expect(screen.getByRole('radio')).toHaveTextContent(/Lugano/);
  });

  it('gain a new last pair with a suggested label', async () => {
    await chooseNorthStation();
    await pressButton('Choose south station');
    await pressControl('radio', /Lugano/);

    await enterText('Possible from', '3,5');
    await pressButton('Save');

    expect(services.repositories.stationPairs.entitiesById.get('generated-1')).toMatchObject({
      label: 'Altdorf – Lugano',
      northStationId: 'meteoswiss-Altdorf',
      thresholdsHpa: { possible: 3.5, likely: 8 },
      sortIndex: 2,
    });
  });

  it('need rising thresholds', async () => {
    await renderScreen(AdminStationPairEditorScreen, services, { pairId: 'first' });

    await enterText('Possible from', '8');
    await pressButton('Save');

    expect(screen.getByText('Enter more than the first value, at most 30')).toBeOnTheScreen();
  });

  it('lose a deleted pair', async () => {
    await renderScreen(AdminStationPairEditorScreen, services, { pairId: 'first' });

    await pressButton('Delete pair');
    await pressButton('Delete');

    expect([...services.repositories.stationPairs.entitiesById.keys()]).toEqual(['second']);
  });
});

describe('emagram points', () => {
  it('open in the editor', async () => {
    const { getCurrentRoute } = await renderScreen(AdminEmagramPointsScreen, services);

    await pressButton(/Thun/);

    expect(getCurrentRoute()).toMatchObject({ name: 'AdminEmagramPointEditor', params: { pointId: 'thun' } });
  });

  it('are moved inside the forecast region', async () => {
    await renderScreen(AdminEmagramPointEditorScreen, services, { pointId: 'thun' });

    await enterText('Longitude', '12');
    await pressButton('Save');

    expect(services.repositories.emagramPoints.entitiesById.get('thun')?.lon).toBe(12);
  });

  it('are rejected outside the forecast region', async () => {
    await renderScreen(AdminEmagramPointEditorScreen, services, { pointId: 'thun' });

    await enterText('Longitude', '12.1');
    await pressButton('Save');

    expect(screen.getByText('Forecasts cover 4.5° to 12°')).toBeOnTheScreen();
  });

  it('are deleted after a confirmation', async () => {
    await renderScreen(AdminEmagramPointEditorScreen, services, { pointId: 'thun' });

    await pressButton('Delete point');
    await pressButton('Delete');

    expect(services.repositories.emagramPoints.entitiesById.size).toBe(0);
  });
});
