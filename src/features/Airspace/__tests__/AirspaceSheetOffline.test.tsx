import { DAY_MS } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { createGeodataServices, renderAirspaceSheet, syncAndRestart } from '@tests/support/app/renderAirspaceSheet';
import { createTestAirspace, createTestObstacle } from '@tests/support/fixtures/createTestAirspace';
import { setGeodata, setZones } from '@tests/support/fixtures/setGeodata';

const GEODATA = { airspaces: [createTestAirspace()], obstacles: [createTestObstacle()] };

async function pressAndRestart(services: TestServices): Promise<TestServices> {
  await renderAirspaceSheet(services);
  screen.unmount();
  return restartTestServices(services);
}

async function renderOffline(services: TestServices): Promise<void> {
  services.network.setOnline(false);
  await renderAirspaceSheet(services);
}

describe('AirspaceSheet after a restart', () => {
  it('lists the synced airspace offline, with its sync time', async () => {
    await renderOffline(await syncAndRestart(createGeodataServices(GEODATA)));

    expect(screen.getByRole('listitem', { name: /CTR Test/ })).toBeOnTheScreen();
    expect(screen.getByText('Offline – last updated at 09:46')).toBeOnTheScreen();
  });

  it('keeps a copy that is 60 days old, with a warning', async () => {
    const services = await syncAndRestart(createGeodataServices(GEODATA));
    services.deviceClock.advanceTime(60 * DAY_MS);

    await renderOffline(services);

    expect(screen.getByRole('listitem', { name: /CTR Test/ })).toBeOnTheScreen();
    expect(screen.getByText('The airspace data is from 16 Apr 2027 and can be out of date.')).toBeOnTheScreen();
  });

  it('says offline that a cell is not stored and that the federal areas were not checked', async () => {
    await renderOffline(await syncAndRestart(createGeodataServices(GEODATA)));

    expect(screen.getByText('The data for this area is not stored on your phone.')).toBeOnTheScreen();
    expect(screen.getByText('Rest zones and hunting-ban areas were not checked')).toBeOnTheScreen();
    expect(screen.queryByText(/lists no/)).toBeNull();
  });

  it('uses a stored cell offline after a new version has changed other cells', async () => {
    const services = await pressAndRestart(createGeodataServices(GEODATA));
    setGeodata(services.backend, { obstacles: [createTestObstacle(), createTestObstacle({ path: [[9, 47]] })] });

    await renderOffline(await syncAndRestart(services));

    expect(screen.getByRole('group', { name: /Cable/ })).toBeOnTheScreen();
    expect(screen.queryByText('Obstacles were not checked')).toBeNull();
  });

  it('keeps the stored zones when the app is killed while downloading a new version', async () => {
    const services = await syncAndRestart(createGeodataServices(GEODATA));
    setZones(services.backend, 'airspaces', [], { version: 'next' });
    services.backend.setPending('/airspaces/next');

    await renderOffline(await syncAndRestart(services));

    expect(screen.getByRole('listitem', { name: /CTR Test/ })).toBeOnTheScreen();
  });

  it('downloads no zones, cell or terrain tile again while they are unchanged', async () => {
    const services = await pressAndRestart(createGeodataServices(GEODATA));
    const requestCount = services.backend.requestedPaths.length;

    await renderAirspaceSheet(services);

    const laterPaths = services.backend.requestedPaths.slice(requestCount);
    expect(laterPaths.filter((path) => /^\/(airspaces|obstacles|terrain)/.test(path)).sort()).toEqual([
      '/airspaces',
      '/obstacles',
      '/terrain',
    ]);
  });
});
