import { DAY_MS, type NearbyFederalArea } from '@favonio/domain';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton } from '@tests/support/app/controlActions';
import { restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { createGeodataServices, renderAirspaceSheet, syncAndRestart } from '@tests/support/app/renderAirspaceSheet';
import {
  createSquareRings,
  createTestAirspace,
  createTestFlightLevel,
  createTestLimit,
  createTestObstacle,
  TEST_POSITION,
} from '@tests/support/fixtures/createTestAirspace';
import { createTestStation, setBackendStations } from '@tests/support/fixtures/createTestStation';
import { setGeodata, setZones } from '@tests/support/fixtures/setGeodata';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const CONTROL_ZONE = createTestAirspace({ activations: ['hx'], callsign: 'Test Tower', frequency: '121.025' });
const CONTROL_AREA = createTestAirspace({
  name: 'CTA Test',
  icaoClass: 'C',
  floor: createTestFlightLevel(100, 3050),
  ceiling: createTestFlightLevel(195, 5950),
});
const AIRFIELD_ZONE = createTestAirspace({ type: 'Airfield', ceiling: createTestLimit(600, 'm', 'AGL') });

const WILDLIFE_ZONE = createTestAirspace({
  name: 'Adlerhorst',
  ceiling: createTestLimit(2000, 'm', 'AMSL'),
  rings: createSquareRings({ lat: 46.708, lon: 7.777 }, 100),
});

const REST_ZONE: NearbyFederalArea = {
  id: 'restZone-1',
  type: 'restZone',
  name: 'Testwald',
  rules: { de: 'Zutrittsverbot' },
  season: '01.12. - 15.04.',
  distanceM: 0,
  bearingDeg: null,
};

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

function queryGapLabel() {
  return screen.queryByText('Nothing listed in the data', { includeHiddenElements: true });
}

describe('AirspaceSheet', () => {
  it('lists a control zone with its published limits, approximate metres and activation', async () => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [CONTROL_ZONE] }));

    expect(screen.getByRole('listitem')).toHaveAccessibleName(
      'CTR Test, Class D, Ground – 1500 m (5000 ft), Ceiling ≈ 1530 m, HX, Active unless checked',
    );
    expect(screen.getByText('CTR Test starts at the ground here. Treat it as active.')).toBeOnTheScreen();
  });

  it('shows the callsign and frequency', async () => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [CONTROL_ZONE] }));

    expect(screen.getByText('Test Tower · 121.025')).toBeOnTheScreen();
  });

  it('converts a flight level with the nearest current QNH', async () => {
    const services = createGeodataServices({ airspaces: [CONTROL_AREA] });
    setBackendStations(services.backend, [createTestStation({ reading: { qnhHpa: 995 } })]);

    await renderAirspaceSheet(services);

    expect(screen.getByText('The lowest floor is ≈ 2890 m, 2090 m above the ground: CTA Test.')).toBeOnTheScreen();
    expect(screen.getByText(/at QNH 995/)).toBeOnTheScreen();
  });

  it('states the assumed pressure without a current QNH', async () => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [CONTROL_AREA] }));

    expect(screen.getByText(/flight levels assume 1013 hPa/)).toBeOnTheScreen();
  });

  it('omits the metres of a floor above the ground without a terrain height', async () => {
    const services = createGeodataServices({
      airspaces: [{ ...CONTROL_AREA, floor: createTestLimit(300, 'm', 'AGL') }],
    });
    services.backend.setStatus(/^\/terrain/, 503);

    await renderAirspaceSheet(services);

    expect(screen.getByText('The lowest floor is 300 m AGL: CTA Test.')).toBeOnTheScreen();
    expect(screen.getByText(/terrain height is not available/)).toBeOnTheScreen();
  });

  it('labels the gap between two volumes', async () => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [AIRFIELD_ZONE, CONTROL_AREA] }));

    expect(queryGapLabel()).toBeOnTheScreen();
  });

  it('labels no gap without a terrain height, because high ground can close it', async () => {
    const services = createGeodataServices({ airspaces: [AIRFIELD_ZONE, CONTROL_AREA] });
    services.backend.setStatus(/^\/terrain/, 503);

    await renderAirspaceSheet(services);

    expect(queryGapLabel()).toBeNull();
  });

  it('lists each of five overlapping volumes once', async () => {
    const airspaces = ['A', 'B', 'C', 'D', 'E'].map((name) => createTestAirspace({ name }));

    await renderAirspaceSheet(createGeodataServices({ airspaces }));

    expect(screen.getAllByRole('listitem')).toHaveLength(5);
  });

  it.each([
    ['Airfield', /Aerodrome zone/],
    ['UAS', /Restricted area/],
  ])('lists a zone of type %s that has no class', async (type, expectedName) => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [createTestAirspace({ type, icaoClass: null })] }));

    expect(screen.getByRole('listitem')).toHaveAccessibleName(expectedName);
  });

  it('lists a zone that ends below the terrain, and says so', async () => {
    await renderAirspaceSheet(createGeodataServices({ airspaces: [CONTROL_ZONE], terrainHeightM: 2400 }));

    expect(screen.getByRole('listitem')).toHaveAccessibleName(/Ends below the ground at this point/);
  });

  it('names the date of the data in an empty result', async () => {
    await renderAirspaceSheet(createGeodataServices());

    expect(screen.getByText(/The data of 16 Apr 2027 lists no restricted airspace/)).toBeOnTheScreen();
  });

  it('reports no empty result outside the coverage', async () => {
    await renderAirspaceSheet(createGeodataServices(), { lat: 45.9, lon: 6.13 });

    expect(screen.getByText(/This point is outside Switzerland/)).toBeOnTheScreen();
    expect(screen.queryByText(/lists no/)).toBeNull();
  });

  it.each([
    [{ retrievedAtMs: Date.parse('2027-04-12T04:30Z') }, /from 12 Apr 2027 and can be out of date/],
    [{ skippedCount: 2 }, /2 zones in the source could not be read/],
  ])('warns about a manifest with %j', async (manifest, expectedWarning) => {
    const services = createGeodataServices();
    setZones(services.backend, 'airspaces', [CONTROL_ZONE], manifest);

    await renderAirspaceSheet(services);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('shows a skeleton while the airspace loads', async () => {
    const services = createGeodataServices();
    services.backend.setPending('/airspaces');

    await renderAirspaceSheet(services);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the airspace on retry after an error', async () => {
    const services = createGeodataServices();
    services.backend.setStatus('/airspaces', 503);
    await renderAirspaceSheet(services);
    setGeodata(services.backend, { airspaces: [CONTROL_ZONE] });

    await pressButton('Retry');

    expect(screen.getByRole('listitem', { name: /CTR Test/ })).toBeOnTheScreen();
  });

  it("opens today's DABS", async () => {
    await renderAirspaceSheet(createGeodataServices());

    await pressButton('Open today’s DABS');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://www.skybriefing.com/o/dabs?today');
  });
});

describe('AirspaceSheet hazards', () => {
  it('lists obstacles and protected areas by distance, with limits and bearing', async () => {
    const geodata = { obstacles: [createTestObstacle()], wildlifeZones: [WILDLIFE_ZONE], federalAreas: [REST_ZONE] };

    await renderAirspaceSheet(createGeodataServices(geodata));

    expect(screen.getAllByRole('group').map((row) => row.props['aria-label'].replaceAll('\u00A0', ' '))).toEqual([
      'Testwald, Wildlife rest zone, Zutrittsverbot, 01.12. - 15.04., Here',
      'Cable, Up to 45 m above ground, top 1525 m, 220 m N',
      'Adlerhorst, Wildlife zone, Ground – 2000 m, 230 m S',
    ]);
  });

  it('says that low cables can be missing when the register lists no obstacle', async () => {
    await renderAirspaceSheet(createGeodataServices());

    expect(screen.getByText(/The register of 16 Apr 2027 lists no obstacle/)).toBeOnTheScreen();
    expect(screen.getByText(/Low cables can be missing from the register/)).toBeOnTheScreen();
  });

  it.each([
    [/^\/obstacles$/, 'Obstacles were not checked', /lists no obstacle/],
    [/^\/obstacles\/cells/, 'Obstacles were not checked', /lists no obstacle/],
    [/^\/wildlife-zones/, 'Wildlife zones were not checked', /lists no protected area/],
    [/^\/protected-areas/, 'Rest zones and hunting-ban areas were not checked', /lists no protected area/],
  ])('reports a failure of %s as "%s" and keeps the airspace', async (path, expectedTitle, emptyResultText) => {
    const services = createGeodataServices({ airspaces: [createTestAirspace()], obstacles: [createTestObstacle()] });
    services.backend.setStatus(path, 502);

    await renderAirspaceSheet(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByText(emptyResultText)).toBeNull();
    expect(screen.getByRole('listitem', { name: /CTR Test/ })).toBeOnTheScreen();
  });
});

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

  it.each([
    { changedCell: 'another cell', lat: 47, lon: 9 },
    { changedCell: 'that cell', ...TEST_POSITION },
  ])('lists a stored cable offline after a new version has changed $changedCell', async ({ lat, lon }) => {
    const services = await pressAndRestart(createGeodataServices(GEODATA));
    setGeodata(services.backend, { obstacles: [createTestObstacle(), createTestObstacle({ path: [[lon, lat]] })] });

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
