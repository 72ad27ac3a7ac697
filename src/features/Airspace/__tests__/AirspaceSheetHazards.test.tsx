import type { NearbyFederalArea } from '@favonio/domain';
import { screen } from '@testing-library/react-native';

import { createGeodataServices, renderAirspaceSheet } from '@tests/support/app/renderAirspaceSheet';
import {
  createSquareRings,
  createTestAirspace,
  createTestLimit,
  createTestObstacle,
} from '@tests/support/fixtures/createTestAirspace';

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
