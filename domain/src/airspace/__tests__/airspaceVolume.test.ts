import {
  createTestAirspace,
  createTestFlightLevel,
  createTestLimit,
  TEST_POSITION,
} from '@tests/support/fixtures/createTestAirspace';

import type { Airspace } from '../airspace';
import { createAirspaceIndex } from '../airspaceIndex';
import { findAirspaceVolumes, findLowestRestriction } from '../airspaceVolume';

function findVolumes(overrides: Partial<Airspace>[], terrainHeightM: number | null = 800) {
  const query = { position: TEST_POSITION, date: '2027-04-16', terrainHeightM, qnhHpa: 995 };
  return findAirspaceVolumes(createAirspaceIndex(overrides.map(createTestAirspace)), query);
}

describe('findAirspaceVolumes', () => {
  it('rounds a floor down and a ceiling up', () => {
    const [volume] = findVolumes([
      { floor: createTestFlightLevel(100, 3050), ceiling: createTestFlightLevel(130, 3950) },
    ]);

    expect(volume).toMatchObject({ floor: { altitudeM: 2890 }, ceiling: { altitudeM: 3810 }, floorAboveGroundM: 2090 });
  });

  it('omits an expired airspace', () => {
    expect(findVolumes([{ validityPeriods: [{ validFrom: null, validTo: '2027-04-15' }] }])).toEqual([]);
  });

  it('marks a limit above the ground as unknown without a terrain height', () => {
    const [volume] = findVolumes([{ floor: createTestLimit(300, 'm', 'AGL') }], null);

    expect(volume).toMatchObject({ floor: { isKnown: false }, ceiling: { isKnown: true }, startsAtGround: false });
  });

  it('starts a volume at the ground when the terrain is above its floor', () => {
    expect(findVolumes([{ floor: createTestLimit(1000, 'm', 'AMSL') }], 1200)[0]?.startsAtGround).toBe(true);
  });

  it.each([
    [1700, false],
    [1900, true],
  ])('allows for terrain error over a 1500 m ceiling: at %d m isBelowTerrain is %s', (terrainHeightM, expected) => {
    expect(findVolumes([{}], terrainHeightM)[0]?.isBelowTerrain).toBe(expected);
  });
});

describe('findLowestRestriction', () => {
  const upperZone = {
    name: 'Upper',
    floor: createTestLimit(3000, 'm', 'AMSL'),
    ceiling: createTestFlightLevel(195, 5950),
  };

  it.each<[string, Partial<Airspace>[], number, string[] | undefined]>([
    ['counts an HX zone as active', [upperZone, { name: 'HX', activations: ['hx'] }], 800, ['HX']],
    ['skips an informational zone', [upperZone, { isInformational: true }], 800, ['Upper']],
    ['skips a zone below the terrain', [upperZone, {}], 2500, ['Upper']],
    ['names each zone that starts at the ground', [upperZone, { name: 'A' }, { name: 'B' }], 800, ['A', 'B']],
    ['returns null without a restricted zone', [{ isInformational: true }], 800, undefined],
  ])('%s', (_title, airspaces, terrainHeightM, expectedNames) => {
    expect(findLowestRestriction(findVolumes(airspaces, terrainHeightM))?.names).toEqual(expectedNames);
  });

  it('is not conditional when a permanent zone shares the floor', () => {
    const volumes = findVolumes([{ activations: ['dabs'] }, { name: 'Permanent' }]);

    expect(findLowestRestriction(volumes)?.isConditional).toBe(false);
  });
});
