import { createSquareRings, createTestAirspace, TEST_POSITION } from '@tests/support/fixtures/createTestAirspace';

import { createAirspaceIndex, findAirspacesAt } from '../airspaceIndex';

describe('findAirspacesAt', () => {
  it('returns only the airspaces that contain the position', () => {
    const index = createAirspaceIndex([
      createTestAirspace({ name: 'Containing' }),
      createTestAirspace({ name: 'Distant', rings: createSquareRings({ lat: 47.4, lon: 8.5 }, 5000) }),
    ]);

    expect(findAirspacesAt(index, TEST_POSITION).map(({ name }) => name)).toEqual(['Containing']);
  });

  it('excludes a position inside the bounding box but in a hole', () => {
    const rings = [...createSquareRings(TEST_POSITION, 5000), ...createSquareRings(TEST_POSITION, 100)];

    expect(findAirspacesAt(createAirspaceIndex([createTestAirspace({ rings })]), TEST_POSITION)).toEqual([]);
  });

  it('returns an empty list for an empty index', () => {
    expect(findAirspacesAt(createAirspaceIndex([]), TEST_POSITION)).toEqual([]);
  });
});
